import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { addAppointment, buildSlot } from '../../../dev/memoryApi/assessments';
import { CENTRAL_BRANCH, CONTAGEM_BRANCH } from '../../../dev/memoryApi/branches';
import { buildRequest } from '../../../dev/memoryApi/requestData';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

const MANAUS_SLOT = {
  ...buildSlot(0, '08:00'),
  start: '2099-01-20T12:00:00Z',
  localDate: '2099-01-20',
};

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function renderTimeChoice() {
  const context = await renderScreen('AssessmentBooking', {
    arrange: ({ adapters }) => {
      adapters.location.permission = 'granted';
    },
  });
  await context.user.press(await findButton(/Agência Centro/));
  await context.user.press(await screen.findByRole('radio', { name: '9h20' }));
  return context;
}

function renderAppointment(options: Parameters<typeof addAppointment>[1] = {}) {
  return renderScreen('AssessmentDetail', {
    params: { appointmentId: 'appointment' },
    arrange: ({ api }) => addAppointment(api.state, { id: 'appointment', ...options }),
  });
}

describe('booking', () => {
  it('books the chosen time', async () => {
    const { api, user } = await renderTimeChoice();

    await user.press(await findButton(/^Confirmar .* às 9h20$/));

    expect(await screen.findByText('Perícia marcada')).toBeOnTheScreen();
    expect(api.state.appointments).toMatchObject([{ localTime: '09:20:00', status: 'booked' }]);
  });

  it('refreshes the times when the slot was taken meanwhile', async () => {
    const { api, user } = await renderTimeChoice();
    api.state.slots = api.state.slots.filter(({ localTime }) => localTime !== '09:20:00');

    await user.press(await findButton(/^Confirmar/));

    expect(await screen.findByText(/^Este horário não está mais disponível/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole('radio', { name: '9h20' })).toBeNull());
  });

  it('keeps the chosen time for a retry after a server failure', async () => {
    const { api, user } = await renderTimeChoice();
    api.setFault({ method: 'POST', status: 500 });
    await user.press(await findButton(/^Confirmar/));
    const retryButton = await findButton('Tentar de novo');
    api.setFault(undefined);

    await user.press(retryButton);

    expect(await screen.findByText('Perícia marcada')).toBeOnTheScreen();
  });

  it('disables the confirmation offline', async () => {
    await renderTimeChoice();

    await setIsOnline(false);

    expect(await findButton(/^Confirmar/)).toBeDisabled();
  });

  it('shows the times of a day in the next month', async () => {
    const { user } = await renderScreen('AssessmentTime', {
      params: { requestId: 'request', serviceName: 'Auxílio', branch: CENTRAL_BRANCH },
      arrange: ({ api }) => {
        api.state.slots = [
          { ...buildSlot(3, '08:00'), localDate: '2099-01-20' },
          { ...buildSlot(3, '16:30'), localDate: '2099-02-03' },
        ];
      },
    });
    await user.press(await findButton('Próximo mês'));

    await user.press(await screen.findByRole('radio', { name: /^Terça-feira, 3 de fevereiro/ }));

    expect(await screen.findByRole('radio', { name: '16h30' })).toBeOnTheScreen();
  });

  it('leaves out the weeks before the first free day', async () => {
    await renderScreen('AssessmentTime', {
      params: { requestId: 'request', serviceName: 'Auxílio', branch: CENTRAL_BRANCH },
      arrange: ({ api }) => {
        api.state.slots = [{ ...buildSlot(3, '08:00'), localDate: '2099-01-20' }];
      },
    });

    expect(await screen.findByText('18', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('17', { includeHiddenElements: true })).toBeNull();
  });

  it("opens a branch's times from its own screen", async () => {
    const { user } = await renderScreen('BranchDetail', {
      params: { branchId: CENTRAL_BRANCH.id },
    });
    await screen.findByText('Faltam 2 anos', { includeHiddenElements: true });

    await user.press(await findButton(/^Faz perícia/));

    expect(await findButton('Trocar de agência: Agência Centro')).toBeOnTheScreen();
  });

  it('waits for a refresh before it says that no request needs an assessment', async () => {
    const { adapters, api } = await renderScreen('AssessmentBooking', {
      arrange: ({ api }) => {
        api.state.requests = [];
      },
    });
    await findButton('Ver os serviços');
    api.setFault({ path: '/requests', delayMs: Infinity });

    await act(async () => adapters.pushGateway.emit({ type: 'refetch' }));

    expect(await screen.findByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();
  });

  it('asks for the request when two need an assessment', async () => {
    await renderScreen('AssessmentBooking', {
      arrange: ({ api }) => api.state.requests.push(buildRequest({ requiresAssessment: true })),
    });

    expect(await screen.findByText('Para qual pedido é a perícia?')).toBeOnTheScreen();
  });

  it('points to the services when no request needs an assessment', async () => {
    await renderScreen('AssessmentBooking', {
      arrange: ({ api }) => {
        api.state.requests = [];
      },
    });

    expect(await findButton('Ver os serviços')).toBeOnTheScreen();
  });
});

describe('a booking', () => {
  it("gives the deadline for changes on the branch's clock", async () => {
    await renderAppointment({ slot: MANAUS_SLOT });

    expect(await screen.findByText(/cancelar até 19 de janeiro, às 8h00/)).toBeOnTheScreen();
  });

  it('goes to the calendar at its instant', async () => {
    const { adapters, user } = await renderAppointment({ slot: MANAUS_SLOT });

    await user.press(await findButton('Adicionar ao calendário'));

    expect(adapters.calendar.events).toMatchObject([{ start: new Date('2099-01-20T12:00:00Z') }]);
  });

  it("is shared as a receipt with the branch's time", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await renderAppointment({ slot: MANAUS_SLOT });

    await user.press(await findButton('Compartilhar comprovante'));

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('Quando: Terça-feira, 20 de janeiro de 2099, às 8h00'),
    });
  });

  it('is cancelled after a confirmation', async () => {
    const { user } = await renderAppointment();
    await user.press(await findButton('Cancelar perícia'));

    await user.press(await findButton('Sim, cancelar'));

    expect(await screen.findByText('Você cancelou esta perícia')).toBeOnTheScreen();
  });

  it('is rescheduled at its own branch without asking for the location', async () => {
    const { api, user } = await renderAppointment();
    await user.press(await findButton('Remarcar'));
    await user.press(await screen.findByRole('radio', { name: '14h00' }));

    await user.press(await findButton(/^Confirmar/));

    expect(await screen.findByText('Perícia remarcada')).toBeOnTheScreen();
    expect(api.state.appointments).toMatchObject([{ localTime: '14:00:00' }]);
  });

  it('is rescheduled at another branch', async () => {
    const { adapters, api, user } = await renderAppointment();
    adapters.location.permission = 'granted';
    api.state.slots.push({ ...buildSlot(5, '11:00'), branchId: CONTAGEM_BRANCH.id });
    await user.press(await findButton('Remarcar'));
    await user.press(await findButton(/^Trocar de agência/));
    await user.press(await findButton(/Agência Contagem/));
    await user.press(await screen.findByRole('radio', { name: '11h00' }));

    await user.press(await findButton(/^Confirmar/));

    expect(await screen.findByText('Perícia remarcada')).toBeOnTheScreen();
    expect(api.state.appointments).toMatchObject([{ branch: { name: 'Agência Contagem' } }]);
  });

  it('offers the help line in place of changes in its last 24 hours', async () => {
    await renderAppointment({ start: new Date(Date.now() + 23 * 3_600_000).toISOString() });

    expect(await findButton('Dúvidas? Ligue 135')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remarcar' })).toBeNull();
  });

  it('offers a new booking when it was missed', async () => {
    await renderAppointment({ slot: buildSlot(-2, '08:00'), status: 'missed' });

    expect(await findButton('Marcar nova perícia')).toBeOnTheScreen();
  });

  it('says that the agency moved it, and why', async () => {
    await renderAppointment({ changedBy: 'operator', changeMessage: 'Obra no prédio.' });

    expect(await screen.findByText('A agência remarcou sua perícia')).toBeOnTheScreen();
    expect(screen.getByText('Motivo: Obra no prédio.')).toBeOnTheScreen();
  });
});
