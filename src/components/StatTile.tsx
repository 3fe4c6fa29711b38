import { createStyles, spacing, type Tone, useTheme } from '../theme';
import { AppText, Caption } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  tone: Tone;
  label: string;
  value: string;
  detail?: string;
  onPress?: () => void;
}

/** A figure with a coloured edge. Put tiles in a wrapping Row. */
export function StatTile({ tone, label, value, detail, onPress }: StatTileProps) {
  const borderLeftColor = useTheme().tones[tone].border;
  return (
    <Card onPress={onPress} style={[useStyles().tile, { borderLeftColor }]}>
      <Caption>{label}</Caption>
      <AppText variant="figure" color="heading">
        {value}
      </AppText>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    flexGrow: 1,
    minWidth: '47.8%',
    maxWidth: '100%',
    alignSelf: 'stretch',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
    borderLeftWidth: spacing.xs,
  },
}));
