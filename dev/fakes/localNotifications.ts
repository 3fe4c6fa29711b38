import type { LocalNotification, LocalNotifications } from '../../src/platform/localNotifications';

export function createLocalNotifications() {
  const tapHandlers = new Set<(requestId: string) => void>();
  const fake = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    scheduled: new Map<string, LocalNotification>(),
    emitTap: (requestId: string) => tapHandlers.forEach((handler) => handler(requestId)),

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
    onTap(handler: (requestId: string) => void) {
      tapHandlers.add(handler);
      return () => void tapHandlers.delete(handler);
    },
  };
  return fake satisfies LocalNotifications;
}
