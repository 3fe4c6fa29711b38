import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../../theme';

/** Three columns of equal tiles. */
export function PhotoGrid({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '33.3%', padding: spacing.xs },
}));
