import type { BadgeProps } from '../../components/Badge';
import { t } from '../../i18n';
import type { RequestStatus } from '../../services/api/generated';

/** The props of each status's Badge, in the order of the list's filters. */
export const REQUEST_STATUS_BADGES: Record<RequestStatus, BadgeProps> = {
  pending_requirement: {
    tone: 'warning',
    icon: 'upload-file',
    label: t('requests.status.pending_requirement'),
  },
  in_analysis: { tone: 'info', icon: 'hourglass-top', label: t('requests.status.in_analysis') },
  submitted: { tone: 'info', icon: 'send', label: t('requests.status.submitted') },
  assessment_scheduled: {
    tone: 'info',
    icon: 'event',
    label: t('requests.status.assessment_scheduled'),
  },
  approved: { tone: 'success', icon: 'check-circle', label: t('requests.status.approved') },
  denied: { tone: 'danger', icon: 'cancel', label: t('requests.status.denied') },
  cancelled: { tone: 'neutral', icon: 'block', label: t('requests.status.cancelled') },
};
