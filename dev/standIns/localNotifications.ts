/** The preview keeps the schedule in memory and shows no notification. */
export { createLocalNotifications } from '../fakes/localNotifications';
