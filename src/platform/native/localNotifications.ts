import type { LocalNotifications } from '../localNotifications';

export function createLocalNotifications(): LocalNotifications {
  return {};
}
