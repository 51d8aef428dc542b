import {
  type MutationFilters,
  useMutation,
  type UseMutationResult,
  useMutationState,
} from '@tanstack/react-query';

import { getRefusal } from '@/api/errors';
import { type ApprovalRead, decideApproval, type DecisionInput } from '@/api/generated';
import { updatePagedItems } from '@/api/paging';
import { invalidateOperations, queryClient } from '@/api/query-client';
import { invalidateRequests } from '@/hooks/requests/invalidate-requests';

const MUTATION_KEY = ['decideApproval'];
const DOUBLE_TAP_MS = 500;

interface ItemDecision extends DecisionInput {
  id: string;
}

/** Returns whether `error` says that the item was decided or withdrawn in the meantime. */
export function isAlreadyResolved(error: unknown): boolean {
  return getRefusal(error)?.code === 'not_pending';
}

/** A decided card gives way to the next one, whose Approve button a double tap would then hit. */
export function isRightAfterDecision(): boolean {
  const decisions = queryClient.getMutationCache().findAll({ mutationKey: MUTATION_KEY });
  return decisions.some(({ state }) => Math.abs(Date.now() - state.submittedAt) < DOUBLE_TAP_MS);
}

export function useDecideApproval(): UseMutationResult<unknown, Error, ItemDecision> {
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ id, ...body }: ItemDecision) => decideApproval({ path: { id }, body }),
    onSettled: async (_response, error, { id }) => {
      if (error === null || isAlreadyResolved(error)) {
        updatePagedItems<ApprovalRead>('listApprovals', (items) =>
          items.filter((item) => item.id !== id),
        );
      }
      if (error === null || getRefusal(error)) {
        invalidateRequests();
        void invalidateOperations('listApprovals', 'getApprovalCount');
        // Awaited, so that the item's own screen stays busy until it can show the outcome.
        await invalidateOperations('getApproval');
      }
    },
  });
}

function getDecisionFilters(itemId: string): MutationFilters {
  return {
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) => (state.variables as ItemDecision | undefined)?.id === itemId,
  };
}

/** Returns the state of the latest decision on an item, whichever control sent it. */
export function useDecisionState(itemId: string): { isSending: boolean; error: unknown } {
  const state = useMutationState({ filters: getDecisionFilters(itemId) }).at(-1);
  return { isSending: state?.status === 'pending', error: state?.error };
}

export function resetDecisionState(itemId: string): void {
  const mutationCache = queryClient.getMutationCache();
  for (const mutation of mutationCache.findAll(getDecisionFilters(itemId))) {
    mutationCache.remove(mutation);
  }
}
