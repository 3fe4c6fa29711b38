import type { Page } from '@playwright/test';

import type { MemoryApi } from '../../../dev/memoryApi';
import { addAppointment, buildSlot } from '../../../dev/memoryApi/assessments';
import { buildRequest } from '../../../dev/memoryApi/requestData';
import { buildQueryEntries, type GalleryEntry } from '../entry';
import { shareLocation } from './branches';
import { findText, pressButton } from '../../support/page';

const BOOKING_PATH = '/assessments/booking';

async function openBranch(page: Page, name = 'Agência Centro'): Promise<void> {
  await shareLocation(page);
  await pressButton(page, new RegExp(name));
}

async function chooseTime(page: Page): Promise<void> {
  await openBranch(page);
  await page.getByRole('radio', { name: '9h20' }).click();
}

function buildDetailEntry(
  name: string,
  expectedText: string,
  options: Parameters<typeof addAppointment>[1] = {},
): GalleryEntry {
  return {
    name: `assessment-${name}`,
    path: ({ state }) => `/assessments/${state.appointments[0]?.id}`,
    arrange: ({ state }) => addAppointment(state, options),
    expectedText,
  };
}

function addHistory({ state }: MemoryApi): void {
  addAppointment(state, { slot: buildSlot(-20, '08:00'), status: 'cancelled', changedBy: 'user' });
  addAppointment(state, { slot: buildSlot(-6, '10:40'), status: 'missed' });
  addAppointment(state);
}

const pastSlot = buildSlot(-2, '08:00');
const agencyChange = { changedBy: 'operator', changeMessage: 'O perito está de licença.' } as const;

export const assessmentsEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    { name: 'assessments', path: '/assessments', arrange: addHistory, expectedText: 'Faltou' },
    '/appointments',
  ),
  { name: 'assessments-empty', path: '/assessments', expectedText: 'Nenhuma perícia marcada' },
  { name: 'assessments-home-tile', path: '/', arrange: addHistory, expectedText: '15h20' },
  {
    name: 'assessments-request-card',
    path: ({ state }) => `/requests/${state.appointments[0]?.requestId}`,
    arrange: ({ state }) => addAppointment(state, { status: 'cancelled', ...agencyChange }),
    expectedText: 'Marcar nova perícia',
  },
  {
    name: 'booking-no-request',
    path: BOOKING_PATH,
    arrange: ({ state }) => {
      state.requests = [];
    },
    expectedText: 'Nenhum pedido precisa de perícia agora',
  },
  {
    name: 'booking-already-booked',
    path: BOOKING_PATH,
    arrange: addHistory,
    expectedText: 'Sua perícia já está marcada',
  },
  {
    name: 'booking-request-choice',
    path: BOOKING_PATH,
    arrange: ({ state }) => {
      const serviceName = 'Benefício assistencial à pessoa com deficiência';
      state.requests.push(buildRequest({ serviceName, requiresAssessment: true }));
    },
    expectedText: 'Para qual pedido é a perícia?',
  },
  { name: 'booking-branches', path: BOOKING_PATH, act: shareLocation, expectedText: 'Vaga em' },
  { name: 'booking-location', path: BOOKING_PATH, expectedText: 'Onde você está?' },
  {
    name: 'booking-loading',
    path: BOOKING_PATH,
    arrange: (api) => api.setFault({ path: '/slots', delayMs: Infinity }),
  },
  {
    name: 'booking-failure',
    path: BOOKING_PATH,
    arrange: (api) => api.setFault({ path: '/slots', status: 500 }),
    expectedText: 'Não foi possível carregar',
  },
  {
    name: 'booking-time-failure',
    path: BOOKING_PATH,
    act: async (page, api) => {
      await chooseTime(page);
      api.setFault({ method: 'POST', path: '/appointments', status: 500 });
      await pressButton(page, /^Confirmar/);
    },
    expectedText: 'Não foi possível enviar',
  },
  {
    name: 'booking-time-offline',
    path: BOOKING_PATH,
    act: async (page) => {
      await chooseTime(page);
      await page.context().setOffline(true);
    },
    expectedText: 'Última atualização',
  },
  {
    name: 'booking-short-notice',
    path: BOOKING_PATH,
    arrange: ({ state }) => {
      state.slots = [buildSlot(0, '23:59')];
    },
    act: async (page) => {
      await openBranch(page);
      await page.getByRole('radio', { name: '23h59' }).click();
    },
    expectedText: 'Faltam menos de 24 horas',
  },
  {
    name: 'booking-no-slots',
    path: BOOKING_PATH,
    arrange: ({ state }) => {
      state.slots = [];
    },
    expectedText: 'Sem horários livres',
  },
  {
    name: 'booking-full-branch',
    path: BOOKING_PATH,
    act: (page) => openBranch(page, 'Agência Contagem'),
    expectedText: 'Escolher outra agência',
  },
  { name: 'booking-time', path: BOOKING_PATH, act: chooseTime, expectedText: /^Confirmar / },
  {
    name: 'booking-many-times',
    path: BOOKING_PATH,
    arrange: ({ state }) => {
      state.slots = Array.from({ length: 20 }, (_, index) => buildSlot(3, `08:${10 + index * 2}`));
    },
    act: (page) => openBranch(page),
    expectedText: 'Horário local da agência',
  },
  {
    name: 'booking-slot-taken',
    path: BOOKING_PATH,
    act: async (page, { state }) => {
      await chooseTime(page);
      state.slots = state.slots.filter(({ localTime }) => localTime !== '09:20:00');
      await pressButton(page, /^Confirmar/);
    },
    expectedText: 'Este horário não está mais disponível',
  },
  {
    name: 'booking-done',
    path: BOOKING_PATH,
    act: async (page) => {
      await chooseTime(page);
      await pressButton(page, /^Confirmar/);
    },
    expectedText: 'Ver o que levar',
  },
  {
    ...buildDetailEntry('reschedule', 'Escolha um horário'),
    act: (page) => pressButton(page, 'Remarcar'),
  },
  {
    ...buildDetailEntry('cancel-dialog', 'Cancelar a perícia?'),
    act: (page) => pressButton(page, 'Cancelar perícia'),
  },
  buildDetailEntry('booked', 'O que levar'),
  {
    ...buildDetailEntry('offline', 'Última atualização'),
    act: async (page) => {
      await findText(page, 'O que levar').waitFor();
      await page.context().setOffline(true);
    },
  },
  { name: 'assessment-missing', path: '/assessments/unknown', expectedText: 'não encontrada' },
  buildDetailEntry('last-day', 'Faltam menos de 24 horas', { slot: buildSlot(0, '23:59') }),
  buildDetailEntry('moved-by-agency', 'A agência remarcou', agencyChange),
  buildDetailEntry('cancelled', 'A agência cancelou', { status: 'cancelled', ...agencyChange }),
  buildDetailEntry('awaiting-outcome', 'Aguardando registro', { slot: pastSlot }),
  buildDetailEntry('attended', 'Você fez a perícia', { slot: pastSlot, status: 'attended' }),
  buildDetailEntry('missed', 'Marcar nova perícia', { slot: pastSlot, status: 'missed' }),
];
