import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { useRefreshControl } from './useRefreshControl';

export type CardListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & {
  onRefresh?: () => unknown;
};

/** A long list, for a Screen whose `isScrollable` is false. It reaches the page's edges. */
export function CardList<Item>({ onRefresh, ...listProps }: CardListProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.container}>
      <FlashList
        ItemSeparatorComponent={Separator}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        // New rows arrive at the top, and must be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        ListFooterComponent={<View />}
        {...listProps}
      />
    </View>
  );
}

function Separator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createStyles(() => ({
  container: { flex: 1, marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  separator: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
}));
