import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '../calendar';

const FIRST_IOS_WITHOUT_PERMISSION = 17;
const ALARM_OFFSETS_MINUTES = [-24 * 60, -2 * 60];

function needsPermission(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION;
}

export function createCalendar(): Calendar {
  return {
    openEventEditor: async ({ start, end, ...text }) => {
      if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) {
        return 'denied';
      }
      const { action } = await createEventInCalendarAsync({
        ...text,
        startDate: start,
        endDate: end,
        alarms: ALARM_OFFSETS_MINUTES.map((relativeOffset) => ({ relativeOffset })),
      });
      return action === 'saved' ? 'saved' : 'closed';
    },
  };
}
