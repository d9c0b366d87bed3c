import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../constants/theme';

/** Returns a RefreshControl that spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.primary]}
      tintColor={colors.primary}
      onRefresh={handleRefresh}
    />
  );
}
