import { useState } from 'react';

/** Props for a `RefreshControl` whose spinner shows for a pull, and not for a background refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
    },
  };
}
