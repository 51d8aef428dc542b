import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { ExpenseTotals } from '@/components/requests/expense-totals';
import { RequestListItem } from '@/components/requests/request-list-item';
import { WithdrawSheet } from '@/components/requests/withdraw-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupLabel } from '@/components/ui/group-label';
import { QueryList } from '@/components/ui/query-list';
import { useExpenseTotals } from '@/hooks/requests/use-expense-totals';
import { useOpenRequestForm } from '@/hooks/requests/use-open-request-form';
import { useOwnRequests } from '@/hooks/requests/use-own-requests';
import type { OwnRequest, OwnRequestKind } from '@/lib/requests/own-request';

const EMPTY_ICONS = { offsite: 'pin', leave: 'leave', expense: 'receipt' } as const;

// The server lists pending requests before the others.
function getGroup(request: OwnRequest): 'waiting' | 'earlier' {
  return request.status === 'pending' ? 'waiting' : 'earlier';
}

export function RequestList({ kind }: { kind: OwnRequestKind }): ReactElement {
  const { t } = useTranslation();
  const openForm = useOpenRequestForm();
  const [withdrawalId, setWithdrawalId] = useState<string | null>(null);
  const query = useOwnRequests(kind);
  const requests = getPagedItems(query.data);
  const hasTotals = kind === 'expense';
  const totals = useExpenseTotals(hasTotals);

  function refetchList(): Promise<unknown> {
    return Promise.all([query.refetch(), hasTotals ? totals.refetch() : undefined]);
  }

  function renderRequest(request: OwnRequest, index: number): ReactElement {
    const previousRequest = requests[index - 1];
    const startsGroup = !previousRequest || getGroup(previousRequest) !== getGroup(request);
    return (
      <>
        {startsGroup && <GroupLabel>{t(`requests.${getGroup(request)}`)}</GroupLabel>}
        <RequestListItem request={request} onWithdraw={setWithdrawalId} />
      </>
    );
  }

  return (
    <>
      <QueryList
        query={{ ...query, refetch: refetchList }}
        items={requests}
        getKey={(request) => request.id}
        renderItem={renderRequest}
        header={
          hasTotals && requests.length > 0 && totals.data && <ExpenseTotals totals={totals.data} />
        }
        empty={
          <EmptyState
            icon={EMPTY_ICONS[kind]}
            title={t(`requests.${kind}.emptyTitle`)}
            message={t(`requests.${kind}.emptyMessage`)}
            action={{
              label: t(`requests.${kind}.emptyAction`),
              icon: 'add',
              onPress: () => {
                openForm(kind);
              },
            }}
          />
        }
      />
      <WithdrawSheet
        requestId={withdrawalId}
        onClose={() => {
          setWithdrawalId(null);
        }}
      />
    </>
  );
}
