import type { LocalNotifications } from '../../src/platform/localNotifications';

export function createLocalNotifications(): LocalNotifications {
  return {};
}
