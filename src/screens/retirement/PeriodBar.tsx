import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Column, Row } from '../../components/layout';
import { BAR_HEIGHT } from '../../components/ProgressBar';
import type { Period } from '../../domain/retirement/contributionTime';
import { splitTimeAxis, type TimeAxis } from '../../domain/retirement/timeAxis';
import { createStyles, radius, type Tone, useTheme } from '../../theme';
import { describePeriodDates, describePeriodMonths } from './describePeriod';

interface PeriodBarProps extends PropsWithChildren {
  period: Period & { employerName: string };
  axis: TimeAxis;
  tone?: Tone;
}

/** A period at its position on `axis`. Children go under the bar. */
export function PeriodBar({ period, axis, tone, children }: PeriodBarProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { before, inside, after } = splitTimeAxis(axis, period);
  const backgroundColor = tone ? tones[tone].border : colors.primary;

  return (
    <Column gap="sm">
      <Column
        gap="xs"
        accessible
        role="group"
        aria-label={`${period.employerName}: ${describePeriodDates(period)}`}
      >
        <Row spreads gap="sm">
          <AppText style={styles.name}>{period.employerName}</AppText>
          <Caption>{describePeriodMonths(period)}</Caption>
        </Row>
        <View style={styles.track}>
          <View style={{ flexGrow: before }} />
          <View style={[styles.bar, { flexGrow: inside, backgroundColor }]} />
          <View style={{ flexGrow: after }} />
        </View>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  name: { flexShrink: 1 },
  track: {
    flexDirection: 'row',
    height: BAR_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  // The minimum width keeps a period of a few days visible.
  bar: { minWidth: BAR_HEIGHT / 2, borderRadius: radius.pill },
}));
