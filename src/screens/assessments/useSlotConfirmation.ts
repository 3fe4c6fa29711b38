import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { cacheAppointment } from '../../services/api/appointments';
import { getProblem } from '../../services/api/failure';
import {
  type SlotView,
  useBookAppointmentMutation,
  useRescheduleAppointmentMutation,
} from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';
import type { AssessmentsParams } from './routes';

const BOOKING_ROUTE_NAMES = ['AssessmentBooking', 'AssessmentTime', 'AssessmentDetail'];

/** Replaces the booking's steps with its result, so that going back does not reopen them. */
function buildResultAction(state: NavigationState, params: AssessmentsParams['AssessmentDetail']) {
  const routes = state.routes
    .filter(({ name }) => !BOOKING_ROUTE_NAMES.includes(name))
    .map((route) => ({ key: route.key, name: route.name, params: route.params }));
  return CommonActions.reset({
    index: routes.length,
    routes: [...routes, { name: 'AssessmentDetail', params }],
  });
}

function isSlotUnavailable(error: unknown): boolean {
  return getProblem(error)?.code === 'slot_unavailable';
}

/** Holds the chosen slot, and books it or moves the appointment `appointmentId` to it. */
export function useSlotConfirmation(requestId: string, appointmentId: string | undefined) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [bookAppointment, booking] = useBookAppointmentMutation();
  const [rescheduleAppointment, rescheduling] = useRescheduleAppointmentMutation();
  const [selection, setSelection] = useState<{ slot: SlotView; idempotencyKey: string }>();
  const mutation = appointmentId ? rescheduling : booking;

  const selectSlot = (slot: SlotView | undefined) => {
    if (mutation.isLoading) return;
    mutation.reset();
    setSelection(slot && { slot, idempotencyKey: randomUUID() });
  };

  const confirmSlot = async () => {
    if (!selection) return;
    const slotId = selection.slot.id;
    // A refused call also invalidates the slots, which refreshes the list.
    const { data: appointment, error } = await (appointmentId
      ? rescheduleAppointment({ appointmentId, slotChoice: { slotId } })
      : bookAppointment({
          'Idempotency-Key': selection.idempotencyKey,
          appointmentBooking: { requestId, slotId },
        }));

    if (appointment) {
      dispatch(cacheAppointment(appointment));
      const result = appointmentId ? 'rescheduled' : 'booked';
      navigation.dispatch((state) =>
        buildResultAction(state, { appointmentId: appointment.id, result }),
      );
    } else if (isSlotUnavailable(error)) {
      setSelection(undefined);
    }
  };

  const wasSlotLost = isSlotUnavailable(mutation.error);
  return { slot: selection?.slot, selectSlot, confirmSlot, mutation, wasSlotLost };
}
