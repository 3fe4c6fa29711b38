import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { DividedList, ValueRow } from '../../components/ListRow';
import type {
  MissingPeriodView,
  PeriodReviewSubmission,
  PeriodReviewView,
} from '../../services/api/generated';
import { describePeriodDates } from '../retirement/describePeriod';

const VERDICT_BADGES = {
  confirmed: { tone: 'success', icon: 'check-circle' },
  flagged: { tone: 'warning', icon: 'flag' },
  missing: { tone: 'info', icon: 'add-circle' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

/** The counts of a review that is about to be sent. */
export function PeriodReviewSummary({ review }: { review: PeriodReviewSubmission }) {
  const { t } = useTranslation();
  const confirmedCount = review.periods.filter(({ confirmed }) => confirmed).length;
  const counts = {
    confirmedCount,
    flaggedCount: review.periods.length - confirmedCount,
    missingCount: review.missingPeriods?.length ?? 0,
  };
  return (
    <Card title={t('requests.periodReview.title')}>
      <DividedList>
        {(['confirmedCount', 'flaggedCount', 'missingCount'] as const).map((name) => (
          <ValueRow
            key={name}
            label={t(`requests.periodReview.${name}`)}
            value={String(counts[name])}
          />
        ))}
      </DividedList>
    </Card>
  );
}

/** Each period of the review that a request stores. */
export function PeriodReviewCard({ review }: { review: PeriodReviewView }) {
  const { t } = useTranslation();
  if (review.periods.length + review.missingPeriods.length === 0) {
    return null;
  }
  return (
    <Card title={t('requests.periodReview.title')}>
      <DividedList>
        {review.periods.map((period) => (
          <PeriodRow
            key={period.periodId}
            period={period}
            verdict={period.confirmed ? 'confirmed' : 'flagged'}
            reason={period.reason}
          />
        ))}
        {review.missingPeriods.map((period, index) => (
          <PeriodRow key={index} period={period} verdict="missing" reason={null} />
        ))}
      </DividedList>
    </Card>
  );
}

interface PeriodRowProps {
  period: MissingPeriodView;
  verdict: keyof typeof VERDICT_BADGES;
  reason: string | null;
}

function PeriodRow({ period, verdict, reason }: PeriodRowProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="bodyMedium">{period.employerName}</AppText>
      <Row spreads>
        <Caption>{describePeriodDates(period)}</Caption>
        <Badge {...VERDICT_BADGES[verdict]} label={t(`requests.periodReview.${verdict}`)} />
      </Row>
      {reason !== null && <AppText>{reason}</AppText>}
    </Column>
  );
}
