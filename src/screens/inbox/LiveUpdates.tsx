import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { showToast } from '../../components/ToastHost';
import { useAdapters } from '../../platform/environment';
import type { PushMessage } from '../../platform/pushGateway';
import { useListAppointmentsQuery } from '../../services/api/generated';
import { scrubError, sendReport } from '../../services/crashReports/reports';
import { applyPushMessage } from '../../services/liveUpdates/applyPushMessage';
import { synchronizeReminders } from '../../services/liveUpdates/assessmentReminders';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { selectToken } from '../../store/sessionSlice';
import { describeEntry } from './describeEntry';
import { useOpenSubject } from './useOpenSubject';

/** Mounted inside the NavigationContainer while a user is signed in. */
export function LiveUpdates() {
  usePushMessages();
  useAssessmentReminders();
  return null;
}

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function usePushMessages() {
  const { pushGateway } = useAdapters();
  const dispatch = useAppDispatch();
  const { openEntry } = useOpenSubject();
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

  const handleMessage = useEffectEvent((message: PushMessage) => {
    dispatch(applyPushMessage(message));
    if (message.type === 'notification') {
      const entry = message.notification;
      const { title, subject } = describeEntry(entry);
      showToast({ tone: 'info', title, message: subject, onPress: () => openEntry(entry) });
    }
  });

  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);

  // Registering again on resume or reconnection skips whatever backoff had built up.
  useEffect(() => {
    if (token && isOnline && !isInBackground) return pushGateway.register(token);
  }, [pushGateway, token, isOnline, isInBackground]);
}

function useAssessmentReminders() {
  const { localNotifications, crashReporter } = useAdapters();
  const { data: appointments } = useListAppointmentsQuery();
  const openAppointment = useEffectEvent(useOpenSubject().openAppointment);

  useEffect(() => localNotifications.onTap((id) => openAppointment(id)), [localNotifications]);

  useEffect(() => {
    if (!appointments) return;
    const controller = new AbortController();
    synchronizeReminders(localNotifications, appointments, controller.signal).catch((error) =>
      sendReport(crashReporter, scrubError(error), 'unhandled_rejection'),
    );
    return () => controller.abort();
  }, [localNotifications, crashReporter, appointments]);
}
