import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { type Duration, isZeroDuration } from '../../domain/retirement/calendar';
import type { RuleEstimate } from '../../domain/retirement/estimateRetirement';
import { createStyles, spacing } from '../../theme';
import { describeMinimumAge } from './describeEstimate';
import { describeDuration, describeMissingTime } from './describePeriod';

/** What the person holds and still lacks for each condition of a rule. */
export function RuleConditions({ estimate }: { estimate: RuleEstimate }) {
  const { t } = useTranslation();
  const { step, progress, points } = estimate;
  const minimumAge = describeMinimumAge(step);
  const describeStatus = (missingTime: Duration) =>
    isZeroDuration(missingTime) ? t('retirement.conditions.met') : describeMissingTime(missingTime);

  return (
    <Column gap="lg">
      <Condition
        label={t('retirement.conditions.age')}
        status={
          minimumAge === null
            ? t('retirement.conditions.noMinimumAge')
            : describeStatus(estimate.missingAge)
        }
        held={describeDuration(estimate.age)}
        required={minimumAge}
        fraction={progress.age}
      />
      <Condition
        label={t('retirement.conditions.contribution')}
        status={describeStatus(estimate.missingContribution)}
        held={describeDuration(estimate.countedTime)}
        required={describeDuration(estimate.requiredTime)}
        fraction={progress.contribution}
      />
      {step.minPoints !== null && (
        <Condition
          label={t('retirement.conditions.points')}
          status={
            points >= step.minPoints
              ? t('retirement.conditions.met')
              : t('retirement.conditions.missingPoints', { count: step.minPoints - points })
          }
          held={t('retirement.conditions.pointCount', { points })}
          required={t('retirement.conditions.pointCount', { points: step.minPoints })}
          fraction={progress.points}
        />
      )}
      {estimate.omitsReducedRateTime && (
        <Caption>{t('retirement.conditions.reducedRateExcluded')}</Caption>
      )}
    </Column>
  );
}

interface ConditionProps {
  label: string;
  status: string;
  held: string;
  /** Null when the rule sets no minimum. */
  required: string | null;
  fraction: number;
}

function Condition({ label, status, held, required, fraction }: ConditionProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const tone = fraction === 1 ? 'success' : undefined;
  const heldText = t('retirement.conditions.held', { amount: held });
  const requiredText = required && t('retirement.conditions.required', { amount: required });
  const spokenText = [`${label}: ${status}`, heldText, requiredText].filter(Boolean).join('. ');

  return (
    <Column gap="xs" accessible role="group" aria-label={spokenText}>
      <Row spreads gap="none" style={styles.row}>
        <AppText variant="bodyMedium">{label}</AppText>
        {requiredText !== null && <Caption style={styles.text}>{requiredText}</Caption>}
      </Row>
      {required !== null && <ProgressBar fraction={fraction} tone={tone} />}
      <Row spreads gap="none" style={styles.row}>
        <Caption style={styles.text}>{heldText}</Caption>
        <AppText variant="bodyBold" tone={tone} style={styles.text}>
          {status}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(() => ({
  text: { flexShrink: 1 },
  row: { columnGap: spacing.sm, rowGap: 0 },
}));
