import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { SkeletonCards } from '../../components/Skeleton';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { estimateEarliestRule } from '../../domain/retirement/estimateRetirement';
import { useIsOnline } from '../../store/hooks';
import { createStyles, spacing, useTheme } from '../../theme';
import { describeCountdown } from './describeEstimate';
import { useRetirementRecord } from './useRetirementRecord';

const RING_SIZE = 76;
/** The ring is full only for someone who can apply. */
const MAX_INCOMPLETE_FRACTION = 0.99;
const MIN_TEXT_WIDTH = 180;

/** Home's summary of the estimate. It leaves simulated periods out, and is absent for a retiree. */
export function RetirementCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { currentData: record, error } = useRetirementRecord();

  if (!record && isOnline && !error) {
    return <SkeletonCards cardCount={1} />;
  }
  if (record?.isRetired) {
    return null;
  }
  if (record?.periods.length === 0) {
    return (
      <CalculatorLink
        headline={t('retirement.noPeriods.title')}
        detail={t('retirement.card.noPeriodsDetail')}
      />
    );
  }

  const estimate = record && estimateEarliestRule(record);
  if (!estimate) {
    return (
      <CalculatorLink
        headline={t('retirement.card.unavailable')}
        detail={t('retirement.card.unavailableDetail')}
      />
    );
  }
  if (estimate.eligibleDate === record.today) {
    return (
      <CalculatorLink
        ring={<ProgressRing fraction={1} />}
        headline={t('retirement.summary.eligible')}
        detail={t('retirement.summary.eligibleEstimate')}
      />
    );
  }
  const fraction = Math.min(MAX_INCOMPLETE_FRACTION, ...Object.values(estimate.progress));
  return (
    <CalculatorLink
      ring={<ProgressRing fraction={fraction} />}
      headline={describeCountdown(record.today, estimate.eligibleDate)}
      detail={t('retirement.card.estimate', {
        date: formatDate(estimate.eligibleDate, DATE_PATTERNS.monthYear),
      })}
    />
  );
}

interface CalculatorLinkProps {
  ring?: ReactNode;
  headline: string;
  detail: string;
}

function CalculatorLink({ ring, headline, detail }: CalculatorLinkProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('RetirementCalculator')}>
      <Row gap="xs">
        <Row fills wraps gap="lg">
          {ring ?? <IconTile name="elderly" />}
          <Column fills gap="none" style={styles.text}>
            <Caption>{t('retirement.title')}</Caption>
            <AppText variant={ring ? 'figure' : 'section'} color="heading">
              {headline}
            </AppText>
            <Caption>{detail}</Caption>
          </Column>
        </Row>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

function ProgressRing({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Circle
        animated={false}
        progress={fraction}
        size={RING_SIZE}
        thickness={spacing.sm}
        borderWidth={0}
        strokeCap="round"
        color={fraction === 1 ? tones.success.border : colors.primary}
        unfilledColor={colors.tint}
      />
      <View style={styles.ringLabel}>
        {fraction === 1 ? (
          <Icon name="check" size={RING_SIZE / 2} tone="success" />
        ) : (
          <AppText variant="section" color="heading" isSizeCapped>
            {Math.round(fraction * 100)}%
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  text: { minWidth: MIN_TEXT_WIDTH },
  ringLabel: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
