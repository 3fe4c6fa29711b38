import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme';

/** Pull to refresh. The spinner shows for the user's own pull, not for background refetches. */
export function useRefreshControl(refresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const runRefresh = async () => {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  };

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={runRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
