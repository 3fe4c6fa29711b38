import { screen, type userEvent } from '@testing-library/react-native';

import type { MemoryApi } from '../../../dev/memoryApi';
import { buildRequest } from '../../../dev/memoryApi/requestData';
import { buildContributionPeriod, makeEligibleMan } from '../../../dev/memoryApi/retirement';
import { makeRetiree } from '../../../dev/memoryApi/statementData';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

type User = ReturnType<typeof userEvent.setup>;
type Context = { api: MemoryApi };

/** A woman who is old enough, and lacks only the 365 days of 2014. */
function arrangeShortRecord({ api: { state } }: Context) {
  state.profile.birthDate = '1955-01-10';
  state.contributionPeriods = [
    buildContributionPeriod({ startDate: '2000-01-01', endDate: '2013-12-31' }),
  ];
}

function arrangeNoPeriods({ api: { state } }: Context) {
  state.contributionPeriods = [];
}

async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

async function simulatePeriod(user: User, startDate: string, endDate: string) {
  await pressButton(user, 'Simular outro período');
  await user.paste(await screen.findByLabelText('Data de início'), startDate);
  await user.paste(screen.getByLabelText('Data de fim'), endDate);
  await pressButton(user, 'Ver o resultado');
}

describe('Home card', () => {
  it('shows the time that remains', async () => {
    await renderScreen('Home');

    expect(await screen.findByText('Faltam 2 anos')).toBeOnTheScreen();
  });

  it('shows no countdown without periods', async () => {
    await renderScreen('Home', { arrange: arrangeNoPeriods });

    expect(await screen.findByText('Nenhuma contribuição registrada')).toBeOnTheScreen();
    expect(screen.queryByText(/^Faltam/)).toBeNull();
  });
});

describe('calculator', () => {
  it('keeps the estimate offline', async () => {
    await renderScreen('RetirementCalculator');
    await screen.findByText('Seus períodos');

    await setIsOnline(false);

    expect(screen.getByLabelText(/^Idade: faltam 2 anos\./)).toBeOnTheScreen();
    expect(screen.getByText(/^Última atualização/)).toBeOnTheScreen();
  });

  it('offers a retiree no application', async () => {
    await renderScreen('RetirementCalculator', { arrange: ({ api }) => makeRetiree(api.state) });

    expect(await screen.findByText('Você já se aposentou')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pedir aposentadoria' })).toBeNull();
  });

  it('says why a rule does not apply', async () => {
    const { user } = await renderScreen('RetirementCalculator');

    await pressButton(user, /Comparar todas as regras/);

    expect(await screen.findByText(/^É só para quem tinha mais de 28 anos/)).toBeOnTheScreen();
  });
});

describe('record check', () => {
  function arrangePendingPeriod({ api: { state } }: Context) {
    state.profile.birthDate = '1955-01-10';
    state.contributionPeriods = [
      buildContributionPeriod({
        startDate: '2000-01-01',
        endDate: '2016-12-31',
        indicator: 'PEXT',
      }),
    ];
  }

  it('shows the meaning of a pending indicator', async () => {
    await renderScreen('RetirementCalculator', { arrange: arrangePendingPeriod });

    expect(await screen.findByText(/informou este emprego com atraso/)).toBeOnTheScreen();
  });

  it('shows the date without a pending period', async () => {
    await renderScreen('RetirementCalculator', { arrange: arrangePendingPeriod });

    expect(
      await screen.findByText(/^Sem este período, a data estimada é \d+ de/),
    ).toBeOnTheScreen();
  });

  it('fills in the correction request', async () => {
    const { user } = await renderScreen('RetirementCalculator', { arrange: arrangePendingPeriod });

    await pressButton(user, 'Pedir acerto de vínculos: Padaria Flor do Trigo');

    expect(await screen.findByRole('radio', { name: 'Há uma pendência' })).toBeChecked();
    expect(screen.getByLabelText('Data de entrada')).toHaveDisplayValue('01/01/2000');
  });
});

describe('simulation', () => {
  it('shows how far a period moves the date', async () => {
    const { user } = await renderScreen('RetirementCalculator', { arrange: arrangeShortRecord });

    await simulatePeriod(user, '01/03/2015', '10/03/2015');

    expect(await screen.findAllByText('Com simulação: 10 dias mais cedo')).toHaveLength(2);
  });

  it('replaces an edited period', async () => {
    const { user } = await renderScreen('RetirementCalculator', { arrange: arrangeShortRecord });
    await simulatePeriod(user, '01/03/2015', '10/03/2015');

    await pressButton(user, 'Alterar Período simulado');
    await user.paste(await screen.findByLabelText('Data de fim'), '05/03/2015');
    await pressButton(user, 'Ver o resultado');

    expect(await screen.findByText('Total: 14 anos e 5 dias')).toBeOnTheScreen();
  });

  it('restores the total when the period is removed', async () => {
    const { user } = await renderScreen('RetirementCalculator', { arrange: arrangeShortRecord });
    await simulatePeriod(user, '01/03/2015', '10/03/2015');

    await pressButton(user, 'Remover Período simulado');
    await pressButton(user, 'Sim, remover');

    expect(await screen.findByText('Total: 14 anos')).toBeOnTheScreen();
  });

  it.each([
    ['01/03/2015', '28/02/2015', 'O fim não pode ser antes do início.'],
    ['01/03/2015', '01/01/2099', 'A data não pode ser depois de hoje.'],
    ['01/03/1915', '01/01/2000', 'O início não pode ser antes do seu nascimento.'],
  ])('refuses %s to %s', async (startDate, endDate, expectedMessage) => {
    const { user } = await renderScreen('RetirementCalculator');

    await simulatePeriod(user, startDate, endDate);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("stays out of the application's estimate", async () => {
    const { user } = await renderScreen('RetirementCalculator', { arrange: arrangeShortRecord });
    await simulatePeriod(user, '01/01/2015', '31/12/2016');
    await screen.findByText('Você já poderia pedir');

    await pressButton(user, 'Pedir aposentadoria');

    expect(await screen.findByText('Você ainda não cumpre os requisitos')).toBeOnTheScreen();
  });
});

describe('application', () => {
  const reviewOptions = { params: { serviceCode: 'retirement_age' }, arrange: arrangeShortRecord };

  it('points to the service that the person already qualifies for', async () => {
    await renderScreen('RetirementApplication', {
      params: { serviceCode: 'retirement_contribution' },
      arrange: ({ api }) => makeEligibleMan(api.state),
    });

    expect(await screen.findByText('Aposentadoria por idade pode sair antes')).toBeOnTheScreen();
  });

  it('links to the open retirement request in place of starting a second', async () => {
    const openRequest = buildRequest({ serviceCategory: 'retirement', protocol: '202700099999' });
    const { user } = await renderScreen('RetirementApplication', {
      arrange: ({ api }) => api.state.requests.push(openRequest),
    });

    await pressButton(user, 'Ver meu pedido');

    expect(await screen.findByText(/2027 0009 9999/)).toBeOnTheScreen();
  });

  it('requires a verdict on each period', async () => {
    const { user } = await renderScreen('RetirementPeriodReview', reviewOptions);

    await pressButton(user, 'Continuar');

    expect(await screen.findByText('Escolha uma opção.')).toBeOnTheScreen();
  });

  it('requires a reason for a flagged period', async () => {
    const { user } = await renderScreen('RetirementPeriodReview', reviewOptions);
    await user.press(await screen.findByRole('radio', { name: 'Tem erro' }));

    await pressButton(user, 'Continuar');

    expect(await screen.findByText('Preencha este campo.')).toBeOnTheScreen();
  });

  it('requires no reason once a flagged period is confirmed', async () => {
    const { user } = await renderScreen('RetirementPeriodReview', reviewOptions);
    await user.press(await screen.findByRole('radio', { name: 'Tem erro' }));
    await user.press(screen.getByRole('radio', { name: 'Está certo' }));

    await pressButton(user, 'Continuar');

    expect(await screen.findByText('Já trabalhou no campo?')).toBeOnTheScreen();
  });

  it('shows a changed record on return from the request form', async () => {
    const { api, user } = await renderScreen('RetirementPeriodReview', reviewOptions);
    await user.press(await screen.findByRole('radio', { name: 'Está certo' }));
    await pressButton(user, 'Continuar');
    await screen.findByText('Já trabalhou no campo?');
    api.state.contributionPeriods.push(buildContributionPeriod({ employerName: 'Hotel Real' }));

    await pressButton(user, 'Voltar');

    expect(await screen.findByText('Hotel Real')).toBeOnTheScreen();
  });

  it('restores the review from its draft', async () => {
    const { user } = await renderScreen('RetirementApplication', { arrange: arrangeShortRecord });
    await pressButton(user, 'Continuar mesmo assim');
    await user.press(await screen.findByRole('radio', { name: 'Tem erro' }));
    await pressButton(user, 'Falta um período');
    await user.paste(screen.getByLabelText('Empresa ou atividade'), 'Sítio Bom Jesus');
    await pressButton(user, 'Voltar');
    await pressButton(user, 'Guardar e sair');

    await pressButton(user, 'Continuar mesmo assim');
    await pressButton(user, 'Continuar de onde parei');

    expect(await screen.findByRole('radio', { name: 'Tem erro' })).toBeChecked();
    expect(screen.getByLabelText('Empresa ou atividade')).toHaveDisplayValue('Sítio Bom Jesus');
  });
});
