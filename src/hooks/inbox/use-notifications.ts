import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { INBOX_OPERATIONS } from '@/api/event-operations';
import {
  type ListNotificationsResponse,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/api/generated';
import {
  countUnreadNotificationsOptions,
  listNotificationsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';
import { invalidateOperations } from '@/api/query-client';

function invalidateInbox(): Promise<void> {
  return invalidateOperations(...INBOX_OPERATIONS);
}

export function useNotifications(): UseInfiniteQueryResult<
  InfiniteData<ListNotificationsResponse>
> {
  return useInfiniteQuery({ ...listNotificationsInfiniteOptions(), ...CURSOR_PAGING });
}

export function useUnreadCount(): number {
  return useQuery(countUnreadNotificationsOptions()).data?.count ?? 0;
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => markNotificationRead({ path: { id } }),
    onSuccess: invalidateInbox,
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => markAllNotificationsRead(), onSuccess: invalidateInbox });
}
