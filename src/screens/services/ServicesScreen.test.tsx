import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';

it('finds a service by its everyday name, without accents', async () => {
  const { user } = await renderScreen('Services');
  await screen.findByText('Salário-maternidade');

  await user.paste(screen.getByLabelText('Buscar serviço'), 'auxilio doenca');

  expect(screen.getByText('Auxílio por incapacidade temporária')).toBeOnTheScreen();
  expect(screen.queryByText('Salário-maternidade')).toBeNull();
});

it('leads back from a search without results', async () => {
  const { user } = await renderScreen('Services');
  await user.paste(screen.getByLabelText('Buscar serviço'), 'passaporte');

  await user.press(await screen.findByText('Ver todos os serviços'));

  expect(screen.getByText('Salário-maternidade')).toBeOnTheScreen();
});

it.each([
  ['Extrato de pagamento', 'Pagamentos'],
  ['Extrato para o imposto de renda', 'Imposto de renda'],
  ['Extrato de contribuições', 'Contribuições'],
  ['Extrato de empréstimos', 'Empréstimos'],
])('opens "%s" on the statements tab "%s"', async (serviceName, tabName) => {
  const { user } = await renderScreen('Services');

  await user.press(await screen.findByText(serviceName));

  expect(await screen.findByRole('tab', { name: tabName })).toBeSelected();
});

it.each([
  ['Declaração de benefício', 'Declaração de benefício'],
  ['Marcar ou remarcar perícia', 'Marcar perícia'],
  ['Aposentadoria por idade', 'Pedir aposentadoria'],
  ['Salário-maternidade', 'Salário-maternidade'],
])('opens "%s" on the screen "%s"', async (serviceName, title) => {
  const { user } = await renderScreen('Services');

  await user.press(await screen.findByText(serviceName));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
