import { fireEvent, screen } from '@testing-library/react-native';

import { buildContributionPeriod } from '../../../dev/memoryApi/retirement';
import { addSurvivorPension, makeRetiree } from '../../../dev/memoryApi/statementData';
import type { StatementType } from '../../services/api/generated';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

const SHARE_BUTTON = { name: 'Salvar PDF ou compartilhar' };

async function renderRetireeStatement(type: StatementType) {
  const context = await renderScreen('Statements', {
    params: { type },
    arrange: ({ api }) => {
      makeRetiree(api.state);
      addSurvivorPension(api.state);
    },
  });
  await screen.findByRole('button', SHARE_BUTTON);
  return context;
}

/** Fires the change event of the native picker. On iOS, it opens and closes the wheel's dialog. */
function selectOption(label: string, value: string | undefined) {
  const wheelButton = screen.queryByRole('button', { name: new RegExp(`^${label}: `) });
  if (wheelButton) fireEvent.press(wheelButton);
  const picker = screen.UNSAFE_getAllByProps({ prompt: label })[0];
  if (picker) fireEvent(picker, 'valueChange', value);
  if (wheelButton) fireEvent.press(screen.getByRole('button', { name: 'Pronto' }));
}

it('marks only the deduction that is new', async () => {
  await renderRetireeStatement('benefit_payment');

  expect(await screen.findAllByText('Desconto novo neste mês')).toHaveLength(1);
});

it('opens a pre-filled dispute from a deduction', async () => {
  const { user } = await renderRetireeStatement('benefit_payment');

  await user.press(await screen.findByRole('button', { name: /^Não reconheço: .*Boa Vista/ }));

  expect(await screen.findByDisplayValue(/315,70 · Crédito Boa Vista/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12/2026')).toBeOnTheScreen();
});

it('shows the payments of the chosen benefit', async () => {
  const { api } = await renderRetireeStatement('benefit_payment');

  selectOption('Benefício', api.state.benefits[1]?.id);

  expect(await screen.findByLabelText(/^Você recebeu: R\$\s1\.621,00$/)).toBeOnTheScreen();
});

it("hides a year's totals while another year loads", async () => {
  const { api } = await renderRetireeStatement('income_tax');
  api.setFault({ path: '/statements', delayMs: Infinity });

  selectOption('Ano dos rendimentos', '2025');

  expect(await screen.findByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/6\.168,24/)).toEqual([]);
});

it('shows the margin that the loans use', async () => {
  await renderRetireeStatement('payroll_loan');

  expect(screen.getByText(/^R\$\s505,10 de R\$\s846,30$/)).toBeOnTheScreen();
});

it('shares a PDF while offline', async () => {
  const { adapters, user } = await renderRetireeStatement('income_tax');
  await setIsOnline(false);

  await user.press(screen.getByRole('button', SHARE_BUTTON));

  expect(adapters.documents.sharedPdfs).toMatchObject([
    { fileName: 'Informe-de-rendimentos-2026-1872045513.pdf' },
  ]);
});

it('says when the PDF cannot be made', async () => {
  const { adapters, user } = await renderRetireeStatement('income_tax');
  adapters.documents.shareError = new Error('No space left on device');

  await user.press(screen.getByRole('button', SHARE_BUTTON));

  expect(await screen.findByText('Não foi possível criar o PDF')).toBeOnTheScreen();
});

it('opens on the contribution record for someone with no benefit', async () => {
  await renderScreen('Statements', {
    arrange: ({ api }) => {
      api.state.contributionPeriods = [buildContributionPeriod()];
    },
  });

  expect(await screen.findByText('Tempo total de contribuição')).toBeOnTheScreen();
});

it("shows a beneficiary's latest payment on Home", async () => {
  await renderScreen('Home', { arrange: ({ api }) => void makeRetiree(api.state) });

  expect(await screen.findByText(/^R\$\s1\.912,90$/)).toBeOnTheScreen();
});
