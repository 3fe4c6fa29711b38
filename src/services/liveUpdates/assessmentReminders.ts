import { formatLocalTime } from '../../domain/appointments';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { t } from '../../i18n';
import type { LocalNotification, LocalNotifications } from '../../platform/localNotifications';
import type { AppointmentView } from '../api/generated';
import { getCurrentTime } from '../clock';

const HOUR_MS = 60 * 60 * 1000;
/** The second also serves a booking made less than a day ahead. */
const LEAD_HOURS = [24, 3];

type Booking = Pick<AppointmentView, 'id' | 'status' | 'start' | 'localDate' | 'localTime'>;

function buildReminders(booking: Booking) {
  const { id: appointmentId, start, localDate } = booking;
  const body = t('inbox.reminder.body', {
    date: formatDate(localDate, DATE_PATTERNS.dayMonth),
    time: formatLocalTime(booking),
  });
  return LEAD_HOURS.map((leadHours): LocalNotification => {
    const triggerTime = Date.parse(start) - leadHours * HOUR_MS;
    // The id changes with the time, so a moved booking's old reminders are cancelled.
    const id = `${appointmentId}:${leadHours}:${triggerTime}`;
    return { id, title: t('inbox.reminder.title'), body, triggerTime, appointmentId };
  });
}

/** Makes the phone's schedule match `appointments`. It changes nothing once `signal` is aborted. */
export async function synchronizeReminders(
  notifications: LocalNotifications,
  appointments: Booking[],
  signal: AbortSignal,
): Promise<void> {
  const reminders = appointments
    .filter(({ status }) => status === 'booked')
    .flatMap(buildReminders);
  const scheduledIds = await notifications.listScheduledIds();
  if (signal.aborted) return;
  const obsoleteIds = scheduledIds.filter((id) =>
    reminders.every((reminder) => reminder.id !== id),
  );
  await Promise.all(obsoleteIds.map((id) => notifications.cancel(id)));

  const missingReminders = reminders.filter(
    ({ id, triggerTime }) => triggerTime > getCurrentTime() && !scheduledIds.includes(id),
  );
  // The user is asked only when there is a booking to be reminded of.
  if (missingReminders.length === 0 || !(await notifications.requestPermission())) return;
  if (signal.aborted) return;
  await Promise.all(missingReminders.map((reminder) => notifications.schedule(reminder)));
}
