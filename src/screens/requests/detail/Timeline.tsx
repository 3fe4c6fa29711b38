import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import type { RequestDetail } from '../../../services/api/generated';
import { createStyles, radius, size, spacing, useTheme } from '../../../theme';
import { buildTimelineSteps, type TimelineStep } from './timelineSteps';

export function Timeline({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const steps = buildTimelineSteps(request);
  return (
    <Card title={t('requests.timeline.title')}>
      <View>
        {steps.map((step, index) => (
          <TimelineRow key={step.id} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }) {
  const styles = useStyles();
  const { fill, border } = useTheme().tones[step.tone];
  return (
    <Row accessible style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.marker, { backgroundColor: fill, borderColor: border }]}>
          <Icon name={step.icon} size={size.smallIcon} tone={step.tone} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column fills gap="none" style={!isLast && styles.content}>
        <AppText variant="bodyBold">{step.title}</AppText>
        <Caption>{step.description}</Caption>
        {step.message !== null && (
          <View style={styles.message}>
            <AppText>{step.message}</AppText>
          </View>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  marker: { padding: spacing.xs + 1, borderRadius: radius.pill, borderWidth: 1 },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  content: { paddingBottom: spacing.lg },
  message: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
}));
