import { focusManager } from '@tanstack/react-query';

import { isOperationQuery, type OperationId, queryClient } from '@/api/query-client';
import { SECOND_MS } from '@/lib/durations';

const REFRESH_INTERVAL_MS = 2 * SECOND_MS;

export interface QueryRefresher {
  requestRefresh: (operationIds: OperationId[]) => void;
  stop: () => void;
}

/**
 * Refreshes at once after a quiet period. Requests that follow are merged into one refresh per
 * interval, so that a rush of punches costs a manager's phone a fixed number of fetches.
 */
export function createQueryRefresher(): QueryRefresher {
  const pendingIds = new Set<OperationId>();
  let isThrottled = false;

  async function refreshPending(): Promise<void> {
    const operationIds = [...pendingIds];
    pendingIds.clear();
    isThrottled = operationIds.length > 0;
    if (!isThrottled) {
      return;
    }
    await queryClient.invalidateQueries({
      predicate: (query) => isOperationQuery(query, operationIds),
      // In the background the queries only become stale, and refetch on return to the app.
      refetchType: focusManager.isFocused() ? 'active' : 'none',
    });
    setTimeout(() => void refreshPending(), REFRESH_INTERVAL_MS);
  }

  return {
    requestRefresh(operationIds) {
      operationIds.forEach((operationId) => pendingIds.add(operationId));
      if (!isThrottled) {
        void refreshPending();
      }
    },
    stop() {
      pendingIds.clear();
    },
  };
}
