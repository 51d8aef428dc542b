import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListPasskeysResponse } from '@/api/generated';
import { listPasskeysInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';

export function usePasskeys(): UseInfiniteQueryResult<InfiniteData<ListPasskeysResponse>> {
  return useInfiniteQuery({ ...listPasskeysInfiniteOptions(), ...CURSOR_PAGING });
}
