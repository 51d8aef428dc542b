import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalCard } from '@/components/approvals/approval-card';
import { ApprovalSkeleton } from '@/components/approvals/approval-skeleton';
import { PunchOutcome } from '@/components/approvals/punch-outcome';
import { RejectSheet } from '@/components/approvals/reject-sheet';
import { RequestProgress } from '@/components/requests/request-progress';
import { QueryBody } from '@/components/ui/query-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useApproval } from '@/hooks/approvals/use-approval';
import { useRejection } from '@/hooks/approvals/use-rejection';

type ApprovalDetailScreenProps = StaticScreenProps<{ itemId: string }>;

export function ApprovalDetailScreen({ route }: ApprovalDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useApproval(route.params.itemId);
  const rejection = useRejection();
  return (
    <StackScreen title={t('approvals.detailTitle')}>
      <QueryBody query={query} skeleton={<ApprovalSkeleton cardCount={1} />}>
        {(item) => (
          <>
            <ApprovalCard item={item} onReject={rejection.openSheet} />
            {!item.isPending &&
              (item.type === 'punch' ? (
                <PunchOutcome punch={item.punch} />
              ) : (
                <RequestProgress request={item.request} />
              ))}
          </>
        )}
      </QueryBody>
      <RejectSheet {...rejection} />
    </StackScreen>
  );
}
