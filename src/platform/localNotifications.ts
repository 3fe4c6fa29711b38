export type LocalNotifications = object;
