import { formatProtocol } from '../../domain/text';
import { t } from '../../i18n';
import type { CalendarEvent } from '../../platform/calendar';
import type { AppointmentView, BranchView } from '../../services/api/generated';
import { formatAddress } from '../branches/formatAddress';
import { describeStart } from './describeStart';

export const ITEMS_TO_BRING = ['identity', 'certificate', 'exams', 'workCard'] as const;

const EVENT_DURATION_MS = 60 * 60 * 1000;

function describeLocation(branch: BranchView): string {
  return `${branch.name}, ${formatAddress(branch)}`;
}

export function buildReceipt(appointment: AppointmentView): string {
  const { branch, serviceName, protocol } = appointment;
  return [
    t('assessments.receipt.title'),
    '',
    t('assessments.receipt.when', { when: describeStart(appointment) }),
    t('assessments.receipt.where', { location: describeLocation(branch) }),
    t('assessments.receipt.request', { serviceName, protocol: formatProtocol(protocol) }),
    '',
    t('assessments.receipt.whatToBring'),
    ...ITEMS_TO_BRING.map((item) => `• ${t(`assessments.detail.items.${item}`)}`),
    '',
    t('assessments.detail.arriveEarly'),
  ].join('\n');
}

export function buildCalendarEvent(appointment: AppointmentView): CalendarEvent {
  const start = new Date(appointment.start);
  return {
    title: t('assessments.receipt.eventTitle'),
    location: describeLocation(appointment.branch),
    notes: buildReceipt(appointment),
    start,
    end: new Date(start.getTime() + EVENT_DURATION_MS),
  };
}
