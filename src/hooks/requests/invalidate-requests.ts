import { REQUEST_QUERY_OPERATIONS } from '@/api/event-operations';
import { invalidateOperations } from '@/api/query-client';

/** Invalidates every query that shows a request. */
export function invalidateRequests(): void {
  void invalidateOperations(...REQUEST_QUERY_OPERATIONS);
}
