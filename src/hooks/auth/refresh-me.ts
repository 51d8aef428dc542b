import { invalidateOperations } from '@/api/query-client';

/**
 * Refetches the account, which navigation follows. Call it after a failed change too: the change
 * may have been stored and its response lost, or its invitation may have been revoked.
 */
export function refreshMe(): Promise<void> {
  return invalidateOperations('getMe');
}
