import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '../../components/Badge';
import type { OmbudsmanStatus, OmbudsmanSummary } from '../../services/api/generated';
import { getToday } from '../../services/clock';

const STATUS_BADGES: Record<OmbudsmanStatus, Omit<BadgeProps, 'label'>> = {
  received: { tone: 'info', icon: 'schedule' },
  answered: { tone: 'success', icon: 'mark-chat-read' },
  closed: { tone: 'neutral', icon: 'done-all' },
};

export function MessageStatusBadge({ status }: { status: OmbudsmanStatus }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_BADGES[status]} label={t(`ombudsman.statuses.${status}`)} />;
}

export function isOverdue({ status, dueDate }: OmbudsmanSummary): boolean {
  return status === 'received' && dueDate < getToday();
}
