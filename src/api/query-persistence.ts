import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type DehydratedState, hydrate, type InfiniteData } from '@tanstack/react-query';
import { z } from 'zod';

import { isOperationQuery, PUNCH_OPERATIONS, queryClient } from '@/api/query-client';
import { parseJson } from '@/lib/json';

type SavedQuery = DehydratedState['queries'][number];

const STORAGE_KEY = 'query-cache';

/** Increment when the app can no longer use the responses that an earlier release saved. */
const CACHE_VERSION = 1;

/** In characters. Android cannot read an AsyncStorage value of more than 2 MB. */
const MAX_CACHE_LENGTH = 900_000;

const savedCacheSchema = z.object({
  version: z.literal(CACHE_VERSION),
  email: z.string(),
  queries: z.array(z.custom<SavedQuery>()),
});

function getSavePriority(query: SavedQuery): number {
  return isOperationQuery(query, PUNCH_OPERATIONS)
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;
}

/** Every save serialises each saved page, and the next launch refetches them one by one. */
function takeFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Drops the error, whose request headers hold the session token, and marks the data as stale. */
function toSavedQuery(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: query.queryType === 'infinite' ? takeFirstPage(data as InfiniteData<unknown>) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function takeWithinLimit(queries: SavedQuery[]): SavedQuery[] {
  const takenQueries: SavedQuery[] = [];
  let totalLength = 0;
  for (const query of queries) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      takenQueries.push(query);
      totalLength += length;
    }
  }
  return takenQueries;
}

/** Saves every query that has data, except those with `meta: { isTransient: true }`. */
export async function saveQueryCache(email: string): Promise<void> {
  const { queries } = dehydrate(queryClient, {
    // The default would drop a query's data as soon as a refetch fails offline.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
  });
  queries.sort((first, second) => getSavePriority(second) - getSavePriority(first));
  const cache = {
    version: CACHE_VERSION,
    email,
    queries: takeWithinLimit(queries.map(toSavedQuery)),
  };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(cache));
}

export async function restoreQueryCache(email: string): Promise<void> {
  // The server can send everything again, so an unreadable cache must not prevent the launch.
  const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  const cache = parseJson(text, savedCacheSchema);
  if (cache?.email === email) {
    hydrate(queryClient, { queries: cache.queries });
  }
}

export function deleteQueryCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
