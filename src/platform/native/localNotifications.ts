import * as Notifications from 'expo-notifications';

import { t } from '../../i18n';
import type { LocalNotifications } from '../localNotifications';

const CHANNEL_ID = 'reminders';

export function createLocalNotifications(): LocalNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists. This does nothing on iOS.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: t('inbox.reminder.channel'),
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      });
      const permission = await Notifications.getPermissionsAsync();
      if (permission.granted || !permission.canAskAgain) {
        return permission.granted;
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async listScheduledIds() {
      const scheduled = await Notifications.getAllScheduledNotificationsAsync();
      return scheduled.map(({ identifier }) => identifier);
    },

    async schedule({ id, title, body, triggerTime, appointmentId }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { appointmentId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerTime,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },

    onTap(handler) {
      const reportTap = (response: Notifications.NotificationResponse | null) => {
        const appointmentId = response?.notification.request.content.data?.appointmentId;
        if (typeof appointmentId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        handler(appointmentId);
      };
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
