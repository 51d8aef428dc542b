import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { LockChangeRow } from '@/components/period-lock/lock-change-row';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { usePeriodLockChanges } from '@/hooks/period-lock/use-period-lock-changes';

export function PeriodLockHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePeriodLockChanges();
  return (
    <StackScreen title={t('periodLock.history.title')}>
      <QueryList
        query={query}
        items={getPagedItems(query.data)}
        getKey={(change) => change.id}
        renderItem={(change) => <LockChangeRow change={change} />}
        isGrouped
        empty={
          <EmptyState
            icon="history"
            title={t('periodLock.history.emptyTitle')}
            message={t('periodLock.history.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
