import type { LocalNotification, LocalNotifications } from '../../src/platform/localNotifications';

export function createLocalNotifications() {
  let tapHandler: ((appointmentId: string) => void) | undefined;
  let pendingTap: string | undefined;
  const fake = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    scheduled: new Map<string, LocalNotification>(),
    /** As on a phone, a tap that nothing listens for waits for the next subscriber. */
    emitTap(appointmentId: string) {
      pendingTap = tapHandler ? undefined : appointmentId;
      tapHandler?.(appointmentId);
    },

    async requestPermission() {
      fake.permissionRequestCount += 1;
      return fake.isPermissionGranted;
    },
    listScheduledIds: async (): Promise<string[]> => [...fake.scheduled.keys()],
    async schedule(notification: LocalNotification) {
      fake.scheduled.set(notification.id, notification);
    },
    async cancel(id: string) {
      fake.scheduled.delete(id);
    },
    async cancelAll() {
      fake.scheduled.clear();
    },
    onTap(handler: (appointmentId: string) => void) {
      tapHandler = handler;
      if (pendingTap) fake.emitTap(pendingTap);
      return () => {
        tapHandler = undefined;
      };
    },
  };
  return fake satisfies LocalNotifications;
}
