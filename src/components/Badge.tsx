import { createStyles, radius, spacing, type Tone, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

export interface BadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function Badge({ tone, icon, label }: BadgeProps) {
  const styles = useStyles();
  const { fill, border } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
}));
