import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingActions } from '@/components/requests/pending-actions';
import { RequestDetails } from '@/components/requests/request-details';
import { RequestProgress } from '@/components/requests/request-progress';
import { ResendButton } from '@/components/requests/resend-button';
import { WithdrawSheet } from '@/components/requests/withdraw-sheet';
import { QueryBody } from '@/components/ui/query-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useMembership } from '@/hooks/account/use-membership';
import { useRequest } from '@/hooks/requests/use-request';
import type { OwnRequestKind } from '@/lib/requests/own-request';

export function RequestDetailScreen({
  route,
}: StaticScreenProps<{ kind: OwnRequestKind; requestId: string }>): ReactElement {
  const { kind, requestId } = route.params;
  const { t } = useTranslation();
  const { member } = useMembership();
  const query = useRequest(kind, requestId);
  const [withdrawalId, setWithdrawalId] = useState<string | null>(null);
  const ownRequest = query.data?.memberId === member.id ? query.data : undefined;
  return (
    <StackScreen title={t(`requests.${kind}.title`)}>
      <QueryBody
        query={query}
        skeleton={
          <>
            <SkeletonBlock className="h-64 rounded-card" />
            <SkeletonBlock className="mt-9 h-36 rounded-card" />
          </>
        }
      >
        {(request) => (
          <>
            <RequestDetails request={request} />
            <RequestProgress request={request} />
          </>
        )}
      </QueryBody>
      {ownRequest?.status === 'pending' && (
        <ScreenFooter>
          <PendingActions request={ownRequest} size="regular" onWithdraw={setWithdrawalId} />
        </ScreenFooter>
      )}
      {ownRequest?.status === 'rejected' && (
        <ScreenFooter>
          <ResendButton request={ownRequest} />
        </ScreenFooter>
      )}
      <WithdrawSheet
        requestId={withdrawalId}
        onClose={() => {
          setWithdrawalId(null);
        }}
      />
    </StackScreen>
  );
}
