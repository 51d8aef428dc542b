import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type PeriodLockUpdate, setPeriodLock } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';

/** `onSuccess` runs before the refetch, which can unmount the caller. */
export function useSetPeriodLock(
  onSuccess: () => void,
): UseMutationResult<unknown, Error, PeriodLockUpdate> {
  return useMutation({
    mutationFn: (body) => setPeriodLock({ body }),
    onSuccess,
    // A refusal means that the lock or the unresolved items have changed meanwhile.
    onSettled: () =>
      invalidateOperations(
        'getMe',
        'listUnresolvedItems',
        'listPeriodLockChanges',
        'listShifts',
        'getShift',
      ),
  });
}
