import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const EVENT = { title: 'Perícia', location: '', notes: '', start: new Date(0), end: new Date(1) };

function setSystem(system: 'ios' | 'android', version: string | number): void {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it.each([
  ['ios', '17.4', 'saved', 'saved'],
  ['ios', '26.0', 'canceled', 'closed'],
  ['android', 30, 'done', 'closed'],
] as const)('on %s %s, needs no permission and reads %s as %s', async (...testCase) => {
  const [system, version, action, expected] = testCase;
  setSystem(system, version);
  jest
    .mocked(ExpoCalendar.createEventInCalendarAsync)
    .mockResolvedValue({ action, id: null } as ExpoCalendar.DialogEventResult);

  expect(await createCalendar().openEventEditor(EVENT)).toBe(expected);
});

it('reports a denied permission on iOS 16', async () => {
  setSystem('ios', '16.7');

  expect(await createCalendar().openEventEditor(EVENT)).toBe('denied');
});
