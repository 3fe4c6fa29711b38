import type { IconName } from '../../components/Icon';
import { formatProtocol } from '../../domain/text';
import { t } from '../../i18n';
import type { InboxEntry, NotificationKind } from '../../services/api/generated';
import type { Tone } from '../../theme';
import { REQUEST_STATUS_BADGES } from '../requests/requestStatus';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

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
  if (kind === 'status_changed' && status) {
    const { icon, tone } = REQUEST_STATUS_BADGES[status];
    return { icon, tone, title: t(`inbox.status.${status}`), subject };
  }
  return { ...KIND_APPEARANCES[kind], title: t(`inbox.kind.${kind}`), subject };
}
