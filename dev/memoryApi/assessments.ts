import { http, HttpResponse, type RequestHandler } from 'msw';

import { isChangeable } from '../../src/domain/appointments';
import type {
  AppointmentBooking,
  AppointmentView,
  BranchAvailability,
  RequestDetail,
  SlotChoice,
  SlotView,
} from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { CENTRAL_BRANCH } from './branches';
import { buildUrl, createProblemResponse, generateId, getRelativeDate } from './support';

const DAY_MS = 24 * 60 * 60 * 1000;
const FREE_DAY_OFFSETS = [3, 4, 9, 10, 11, 16, 18, 37];
const FREE_TIMES = ['08:00', '08:40', '09:20', '10:40', '13:20', '14:00'];

/** A slot of the central branch, `dayCount` days from today, at `time` in Brasília. */
export function buildSlot(dayCount: number, time: string): SlotView {
  const localDate = getRelativeDate(dayCount);
  return {
    id: generateId(),
    branchId: CENTRAL_BRANCH.id,
    start: new Date(`${localDate}T${time}:00-03:00`).toISOString(),
    localDate,
    localTime: `${time}:00`,
  };
}

function buildSlotFields(state: MemoryState, { id, branchId, ...startFields }: SlotView) {
  return {
    ...startFields,
    slotId: id,
    branch: state.branches.find((branch) => branch.id === branchId) ?? CENTRAL_BRANCH,
    changeDeadline: new Date(Date.parse(startFields.start) - DAY_MS).toISOString(),
  };
}

function updateRequestStatus(state: MemoryState, { requestId, status }: AppointmentView): void {
  const request = state.requests.find(({ id }) => id === requestId);
  if (request) request.status = status === 'booked' ? 'assessment_scheduled' : 'in_analysis';
}

interface AppointmentOptions extends Partial<AppointmentView> {
  slot?: SlotView;
  /** The first request that requires an assessment by default. */
  request?: RequestDetail;
}

export function addAppointment(state: MemoryState, options: AppointmentOptions = {}) {
  const {
    slot = buildSlot(9, '15:20'),
    request = state.requests.find(({ requiresAssessment }) => requiresAssessment),
    ...overrides
  } = options;
  if (!request) throw new Error('state.requests has no request that requires an assessment');
  const appointment: AppointmentView = {
    id: generateId(),
    requestId: request.id,
    protocol: request.protocol,
    serviceName: request.serviceName,
    status: 'booked',
    changedBy: null,
    changeMessage: null,
    createdAt: new Date().toISOString(),
    ...buildSlotFields(state, slot),
    ...overrides,
  };
  state.appointments.unshift(appointment);
  updateRequestStatus(state, appointment);
  return appointment;
}

export function createAssessmentsState() {
  return {
    appointments: [] as AppointmentView[],
    slots: FREE_DAY_OFFSETS.flatMap((offset) => FREE_TIMES.map((time) => buildSlot(offset, time))),
  };
}

export function createAssessmentsHandlers(state: MemoryState): RequestHandler[] {
  const listFreeSlots = () =>
    state.slots.filter(
      ({ id }) => !state.appointments.some((row) => row.slotId === id && row.status === 'booked'),
    );
  const listRequestedSlots = (request: Request) => {
    const { branchId, localDate } = Object.fromEntries(new URL(request.url).searchParams);
    return listFreeSlots().filter(
      (slot) => slot.branchId === branchId && (!localDate || slot.localDate === localDate),
    );
  };
  const changeAppointment = (id: unknown, changes: Partial<AppointmentView>) => {
    const appointment = state.appointments.find((row) => row.id === id);
    if (!appointment) return createProblemResponse(404, 'not_found');
    if (!isChangeable(appointment, Date.now())) {
      return createProblemResponse(409, 'change_deadline_passed');
    }
    Object.assign(appointment, changes, { changedBy: 'user', changeMessage: null });
    updateRequestStatus(state, appointment);
    return HttpResponse.json(appointment);
  };

  return [
    http.get(buildUrl('/appointments'), () => HttpResponse.json(state.appointments)),
    http.get(buildUrl('/slots'), ({ request }) => HttpResponse.json(listRequestedSlots(request))),
    http.get(buildUrl('/slots/dates'), ({ request }) =>
      HttpResponse.json([...new Set(listRequestedSlots(request).map((slot) => slot.localDate))]),
    ),
    http.get(buildUrl('/slots/availability'), () => {
      const freeSlots = listFreeSlots();
      return HttpResponse.json<BranchAvailability[]>(
        state.branches.flatMap(({ id }) => {
          const slot = freeSlots.find(({ branchId }) => branchId === id);
          return slot ? [{ branchId: id, nextFreeDate: slot.localDate }] : [];
        }),
      );
    }),
    http.post<never, AppointmentBooking>(buildUrl('/appointments'), async (call) => {
      const { requestId, slotId } = await call.request.json();
      const request = state.requests.find(({ id }) => id === requestId);
      const slot = listFreeSlots().find(({ id }) => id === slotId);
      if (!request) return createProblemResponse(404, 'not_found');
      if (!slot) return createProblemResponse(409, 'slot_unavailable');
      return HttpResponse.json(addAppointment(state, { request, slot }), { status: 201 });
    }),
    http.post<{ id: string }, SlotChoice>(
      buildUrl('/appointments/:id/reschedule'),
      async ({ params, request }) => {
        const { slotId } = await request.json();
        const slot = listFreeSlots().find(({ id }) => id === slotId);
        return slot
          ? changeAppointment(params.id, buildSlotFields(state, slot))
          : createProblemResponse(409, 'slot_unavailable');
      },
    ),
    http.post(buildUrl('/appointments/:id/cancel'), ({ params }) =>
      changeAppointment(params.id, { status: 'cancelled' }),
    ),
  ];
}
