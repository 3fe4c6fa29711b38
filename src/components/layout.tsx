import { View, type ViewProps } from 'react-native';

import { createStyles, spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space of the parent. */
  fills?: boolean;
}

export function Column({ gap = 'md', fills, style, ...viewProps }: StackProps) {
  const styles = useStyles();
  return (
    <View
      style={[gap !== 'none' && { gap: spacing[gap] }, fills && styles.fill, style]}
      {...viewProps}
    />
  );
}

const SPREAD_STYLE = { justifyContent: 'space-between', rowGap: spacing.xs } as const;

interface RowProps extends StackProps {
  /** Pushes the children to both ends, and wraps them when large text leaves no room. */
  spreads?: boolean;
  wraps?: boolean;
}

export function Row({ spreads, wraps, style, ...stackProps }: RowProps) {
  const styles = useStyles();
  return (
    <Column
      style={[styles.row, (wraps || spreads) && styles.wrap, spreads && SPREAD_STYLE, style]}
      {...stackProps}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
}));
