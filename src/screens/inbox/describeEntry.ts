import type { IconName } from '../../components/Icon';
import { formatProtocol } from '../../domain/text';
import { t } from '../../i18n';
import type { InboxEntry, NotificationKind, RequestStatus } from '../../services/api/generated';
import type { Tone } from '../../theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const STATUS_APPEARANCES: Record<RequestStatus, Appearance> = {
  submitted: { icon: 'send', tone: 'info' },
  in_analysis: { icon: 'manage-search', tone: 'info' },
  pending_requirement: { icon: 'upload-file', tone: 'warning' },
  assessment_scheduled: { icon: 'event', tone: 'info' },
  approved: { icon: 'check-circle', tone: 'success' },
  denied: { icon: 'cancel', tone: 'danger' },
  cancelled: { icon: 'block', tone: 'neutral' },
};

const KIND_APPEARANCES: Record<NotificationKind, Appearance> = {
  status_changed: { icon: 'assignment', tone: 'info' },
  message_added: { icon: 'chat', tone: 'info' },
  deadline_extended: { icon: 'more-time', tone: 'success' },
  assessment_rescheduled: { icon: 'event-repeat', tone: 'warning' },
  assessment_cancelled: { icon: 'event-busy', tone: 'danger' },
  assessment_reminder: { icon: 'alarm', tone: 'info' },
  requirement_reminder: { icon: 'alarm', tone: 'warning' },
  ombudsman_answered: { icon: 'campaign', tone: 'info' },
};

/** An entry names its subject by protocol only, since the service could reveal an illness. */
export function describeEntry({ kind, status, protocol }: InboxEntry) {
  const subject = t('common.protocol.label', { number: formatProtocol(protocol) });
  return kind === 'status_changed' && status
    ? { ...STATUS_APPEARANCES[status], title: t(`inbox.status.${status}`), subject }
    : { ...KIND_APPEARANCES[kind], title: t(`inbox.kind.${kind}`), subject };
}
