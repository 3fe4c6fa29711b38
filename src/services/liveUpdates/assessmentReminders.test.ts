import { createLocalNotifications } from '../../../dev/fakes/localNotifications';
import { synchronizeReminders } from './assessmentReminders';

const BOOKING = {
  id: 'appointment',
  status: 'booked',
  start: '2027-03-10T13:20:00Z',
  localDate: '2027-03-10',
  localTime: '09:20:00',
} as const;

const { signal } = new AbortController();
let notifications: ReturnType<typeof createLocalNotifications>;

function listTriggerTimes(): string[] {
  return [...notifications.scheduled.values()].map(({ triggerTime }) =>
    new Date(triggerTime).toISOString().slice(0, 16),
  );
}

beforeEach(() => {
  notifications = createLocalNotifications();
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
});
afterEach(() => jest.useRealTimers());

it('schedules reminders a day and three hours before a booking', async () => {
  await synchronizeReminders(notifications, [BOOKING], signal);

  expect(listTriggerTimes()).toEqual(['2027-03-09T13:20', '2027-03-10T10:20']);
});

it("gives the branch's local time and names no benefit", async () => {
  await synchronizeReminders(notifications, [BOOKING], signal);

  expect([...notifications.scheduled.values()][0]).toMatchObject({
    title: 'Seu atendimento está chegando',
    body: 'Dia 10 de março, às 9h20. Toque para ver o endereço e o que levar.',
  });
});

it('skips a reminder whose time has passed', async () => {
  jest.setSystemTime(new Date('2027-03-09T20:00:00Z'));

  await synchronizeReminders(notifications, [BOOKING], signal);

  expect(listTriggerTimes()).toEqual(['2027-03-10T10:20']);
});

it('removes the reminders of a cancelled booking', async () => {
  await synchronizeReminders(notifications, [BOOKING], signal);

  await synchronizeReminders(notifications, [{ ...BOOKING, status: 'cancelled' }], signal);

  expect(listTriggerTimes()).toEqual([]);
});

it('replaces the reminders of a moved booking', async () => {
  await synchronizeReminders(notifications, [BOOKING], signal);

  await synchronizeReminders(notifications, [{ ...BOOKING, start: '2027-03-20T13:20Z' }], signal);

  expect(listTriggerTimes()).toEqual(['2027-03-19T13:20', '2027-03-20T10:20']);
});

it('asks for no permission without a booking', async () => {
  await synchronizeReminders(notifications, [], signal);

  expect(notifications.permissionRequestCount).toBe(0);
});

it('schedules nothing when the permission is denied', async () => {
  notifications.isPermissionGranted = false;

  await synchronizeReminders(notifications, [BOOKING], signal);

  expect(listTriggerTimes()).toEqual([]);
});

it('schedules nothing when aborted during the permission prompt', async () => {
  const controller = new AbortController();
  notifications.requestPermission = async () => {
    controller.abort();
    return true;
  };

  await synchronizeReminders(notifications, [BOOKING], controller.signal);

  expect(listTriggerTimes()).toEqual([]);
});
