import { fireEvent, screen } from '@testing-library/react-native';

import { addDeclaration } from '../../../dev/memoryApi/declarations';
import { buildBenefit } from '../../../dev/memoryApi/statementData';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

const ISSUE_BUTTON = { name: 'Emitir declaração' };

async function renderForm() {
  const context = await renderScreen('DeclarationForm', {
    arrange: ({ api }) => {
      api.state.benefits = [
        buildBenefit(),
        buildBenefit({
          kind: 'Auxílio',
          startDate: '2013-02-04',
          endDate: '2013-09-30',
          active: false,
        }),
      ];
    },
  });
  await screen.findByRole('button', ISSUE_BUTTON);
  return context;
}

it('explains the declaration to someone with no benefit', async () => {
  await renderScreen('Declarations');

  expect(await screen.findByText('Não há benefício no seu nome')).toBeOnTheScreen();
});

it('suggests the period of the chosen benefit', async () => {
  const { api, user } = await renderForm();
  await user.press(screen.getByRole('radio', { name: /^Auxílio/ }));

  await user.press(screen.getByRole('button', ISSUE_BUTTON));

  await screen.findByText('Declaração emitida');
  expect(api.state.declarations).toMatchObject([
    { periodFrom: '2013-02-04', periodTo: '2013-09-30' },
  ]);
});

it.each([
  ['Data inicial', '28/02/2015', /^O benefício começou em 01\/03\/2015/],
  ['Data final', '01/01/2099', 'A data não pode ser depois de hoje.'],
])('refuses %s %s', async (label, date, expectedError) => {
  const { user } = await renderForm();
  fireEvent.changeText(screen.getByLabelText(label), date);

  await user.press(screen.getByRole('button', ISSUE_BUTTON));

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('shares an earlier declaration while offline', async () => {
  const { adapters, user } = await renderScreen('Declarations', {
    arrange: ({ api }) => void addDeclaration(api.state, buildBenefit()),
  });
  await screen.findByText('4820 9173 6550 2841');
  await setIsOnline(false);

  await user.press(screen.getByRole('button', { name: /^Salvar PDF/ }));

  expect(adapters.documents.sharedPdfs[0]?.html).toContain('4820 9173 6550 2841');
});
