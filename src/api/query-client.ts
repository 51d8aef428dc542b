import { type Query, QueryClient } from '@tanstack/react-query';

import { getRefusal } from '@/api/errors';
import type * as operations from '@/api/generated/sdk.gen';
import { DAY_MS, SECOND_MS } from '@/lib/durations';

export type OperationId = keyof typeof operations;

export const queryClient = new QueryClient({
  defaultOptions: {
    // `networkMode: 'always'` makes a request fail with a message when offline, instead of pausing.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 15 * SECOND_MS,
      gcTime: DAY_MS,
      retry: (failureCount, error) => failureCount < 1 && getRefusal(error) === null,
    },
    mutations: { networkMode: 'always' },
  },
});

/** The account and its sites, without which nobody can punch offline. */
export const PUNCH_OPERATIONS: OperationId[] = ['getMe', 'getClock'];

// A process that a background task started can live for days with no screen observing these.
for (const operationId of PUNCH_OPERATIONS) {
  queryClient.setQueryDefaults([{ _id: operationId }], { gcTime: Infinity });
}

/** Returns whether `query` has the generated key of one of `operationIds`. */
export function isOperationQuery(
  query: Pick<Query, 'queryKey'>,
  operationIds: OperationId[],
): boolean {
  const [key] = query.queryKey as [{ _id: OperationId }];
  return operationIds.includes(key._id);
}

/** Invalidates the queries of each operation, whatever their parameters. */
export function invalidateOperations(...operationIds: OperationId[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => isOperationQuery(query, operationIds),
  });
}
