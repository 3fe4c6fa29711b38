import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './layout';

interface StepIndicatorProps {
  stepNumber: number;
  stepCount: number;
  name: string;
}

/** For a Screen's `headerContent`. */
export function StepIndicator({ stepNumber, stepCount, name }: StepIndicatorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column>
      <AppText color="onHeaderSecondary">
        {t('common.step', { stepNumber, stepCount, name })}
      </AppText>
      <Row gap="sm">
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    flex: 1,
    height: spacing.xs + 2,
    borderRadius: radius.pill,
    backgroundColor: colors.headerTrack,
  },
  reachedSegment: { backgroundColor: colors.accent },
}));
