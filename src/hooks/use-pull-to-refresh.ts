import { useState } from 'react';

import type { QueryState } from '@/api/paging';

/** Returns `RefreshControl` props that spin for the user's pull, and not for a background refetch. */
export function usePullToRefresh(query: QueryState): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);

  async function refreshQuery(): Promise<void> {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh: () => void refreshQuery() };
}
