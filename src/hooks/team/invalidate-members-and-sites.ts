import { MEMBER_OPERATIONS } from '@/api/event-operations';
import { invalidateOperations } from '@/api/query-client';

/** Assignments appear on both sides, and a changed member can be the signed-in manager. */
export function invalidateMembersAndSites(): Promise<void> {
  return invalidateOperations(...MEMBER_OPERATIONS, 'getSite', 'getMe', 'getClock');
}
