import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { getRefusal } from '@/api/errors';
import type { ApprovalRead } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { isAlreadyResolved, useDecideApproval } from '@/hooks/approvals/use-decide-approval';

interface ApprovalCounts {
  approvedCount: number;
  remainingCount: number;
}

/** Approves items in order. A refused item stays in the queue, where its card shows why. */
export function useApproveItems(): UseMutationResult<ApprovalCounts, Error, ApprovalRead[]> {
  const { t } = useTranslation();
  const decision = useDecideApproval();

  async function approveItems(items: ApprovalRead[]): Promise<ApprovalCounts> {
    let approvedCount = 0;
    let resolvedCount = 0;
    for (const { id, version } of items) {
      try {
        await decision.mutateAsync({ id, version, decision: 'approve' });
        approvedCount += 1;
      } catch (error) {
        if (isAlreadyResolved(error)) {
          resolvedCount += 1;
        } else if (getRefusal(error) === null) {
          // The API is unreachable, so each further item would wait for its own timeout.
          break;
        }
      }
    }
    return { approvedCount, remainingCount: items.length - approvedCount - resolvedCount };
  }

  return useMutation({
    mutationFn: approveItems,
    onSuccess: ({ approvedCount, remainingCount }, items) => {
      if (remainingCount === 0 && approvedCount === 0) {
        showToast(t('approvals.alreadyResolved'), 'info');
      } else if (remainingCount === 0) {
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        showToast(t('approvals.approved', { count: approvedCount }));
      } else if (items.length > 1) {
        showToast(t('approvals.partlyApproved', { approvedCount, total: items.length }), 'danger');
      }
    },
  });
}
