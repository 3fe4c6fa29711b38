import * as Notifications from 'expo-notifications';

import { createLocalNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function buildPermission(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => jest.resetAllMocks());

it('prompts for a permission that may still be asked for', async () => {
  library.getPermissionsAsync.mockResolvedValue(buildPermission(false, true));
  library.requestPermissionsAsync.mockResolvedValue(buildPermission(true, true));

  expect(await createLocalNotifications().requestPermission()).toBe(true);
});

it('does not prompt after a final denial', async () => {
  library.getPermissionsAsync.mockResolvedValue(buildPermission(false, false));

  expect(await createLocalNotifications().requestPermission()).toBe(false);
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('schedules with a date trigger on the reminders channel', async () => {
  const notification = {
    id: 'a',
    title: 'Título',
    body: 'Texto',
    triggerTime: 5,
    appointmentId: 'r',
  };

  await createLocalNotifications().schedule(notification);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Título', body: 'Texto', sound: true, data: { appointmentId: 'r' } },
    trigger: { type: 'date', date: 5, channelId: 'reminders' },
  });
});

it('clears both the schedule and the tray', async () => {
  await createLocalNotifications().cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports and consumes the tap that started the app', () => {
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { appointmentId: 'r' } } } },
  } as unknown as Notifications.NotificationResponse);
  const handler = jest.fn();

  createLocalNotifications().onTap(handler);

  expect(handler.mock.calls).toEqual([['r']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
