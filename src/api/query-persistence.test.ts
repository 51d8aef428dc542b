import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildClock } from '@test/builders/clock';

import { getClockQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/query-client';
import { restoreQueryCache, saveQueryCache } from '@/api/query-persistence';

const EMAIL = 'maya@example.com';

async function restartAs(email: string) {
  await saveQueryCache(EMAIL);
  queryClient.clear();
  await restoreQueryCache(email);
}

function failClockRefetch(error: Error) {
  return queryClient.prefetchQuery({
    queryKey: getClockQueryKey(),
    queryFn: () => Promise.reject(error),
    staleTime: 0,
    retry: false,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.setQueryData(getClockQueryKey(), buildClock());
});

afterEach(() => queryClient.clear());

test('another account does not get the saved data', async () => {
  await restartAs('jon@example.com');

  expect(queryClient.getQueryData(getClockQueryKey())).toBeUndefined();
});

test('data stays saved after its refetch fails', async () => {
  await failClockRefetch(new Error('Network Error'));

  await restartAs(EMAIL);

  expect(queryClient.getQueryData(getClockQueryKey())).toEqual(buildClock());
});

test('the request headers of an error are not saved', async () => {
  await failClockRefetch(
    Object.assign(new Error(), { headers: { Authorization: 'Bearer token' } }),
  );

  await saveQueryCache(EMAIL);

  expect(await AsyncStorage.getItem('query-cache')).not.toContain('Bearer');
});

test('newer data that fills the size limit does not displace the sites', async () => {
  jest.advanceTimersByTime(1000);
  for (let index = 0; index < 2000; index += 1) {
    queryClient.setQueryData(['page', index], 'x'.repeat(200));
  }

  await restartAs(EMAIL);

  expect(queryClient.getQueryCache().getAll().length).toBeLessThan(2000);
  expect(queryClient.getQueryData(getClockQueryKey())).toEqual(buildClock());
});

test('the sites outlast two days with no screen mounted', async () => {
  await restartAs(EMAIL);

  jest.advanceTimersByTime(48 * 3_600_000);

  expect(queryClient.getQueryData(getClockQueryKey())).toEqual(buildClock());
});

test('only the first page of a list is saved', async () => {
  await queryClient.prefetchInfiniteQuery({
    queryKey: ['list'],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: () => 2,
    pages: 2,
  });

  await restartAs(EMAIL);

  expect(queryClient.getQueryData(['list'])).toEqual({ pages: ['page 1'], pageParams: [1] });
});
