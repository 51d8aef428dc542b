import { MEMBER_OPERATIONS } from '@/api/event-operations';
import { invalidateOperations } from '@/api/query-client';

export function invalidateSites(): Promise<void> {
  return invalidateOperations('listSites', 'getSite', 'getClock', ...MEMBER_OPERATIONS);
}
