import { StackActions, useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { RootParams } from '../../navigation/types';
import { type InboxEntry, useMarkNotificationReadMutation } from '../../services/api/generated';

/** Opens what a notification is about, over the current screen, unless it is already open. */
export function useOpenSubject() {
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationReadMutation();

  function openRoute<Name extends keyof RootParams>(name: Name, params: RootParams[Name]) {
    const currentRoute = navigation.getState()?.routes.at(-1);
    if (currentRoute?.name !== name || !shallowEqual(currentRoute.params, params)) {
      navigation.dispatch(StackActions.push(name, params));
    }
  }

  function openAppointment(appointmentId: string) {
    openRoute('AssessmentDetail', { appointmentId });
  }

  function openEntry({ id, kind, subjectId, readAt }: InboxEntry) {
    // If this call fails, the entry stays unread.
    if (!readAt) void markRead({ notificationId: id });
    if (kind === 'ombudsman_answered') {
      openRoute('OmbudsmanDetail', { messageId: subjectId });
    } else {
      openRoute('RequestDetail', { requestId: subjectId });
    }
  }

  return { openAppointment, openEntry };
}
