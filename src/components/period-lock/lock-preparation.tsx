import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { LockButton } from '@/components/period-lock/lock-button';
import { LockStatusCard } from '@/components/period-lock/lock-status-card';
import { UnresolvedRow } from '@/components/period-lock/unresolved-row';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Notice } from '@/components/ui/notice';
import { QueryList } from '@/components/ui/query-list';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useUnresolvedItems } from '@/hooks/period-lock/use-unresolved-items';
import { useFormat } from '@/hooks/use-format';
import { addCalendarDays } from '@/lib/calendar';

interface LockPreparationProps {
  lockedThrough: string | null;
  suggestedDate: string;
}

/** Lets a manager pick the next lock date, and lists what has to be resolved before it. */
export function LockPreparation({
  lockedThrough,
  suggestedDate,
}: LockPreparationProps): ReactElement {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const [lockDate, setLockDate] = useState(suggestedDate);
  const query = useUnresolvedItems(lockDate);
  const unresolvedCount = query.data?.pages[0]?.totalCount;
  return (
    <>
      <QueryList
        query={query}
        items={getPagedItems(query.data)}
        getKey={(item) => item.id}
        renderItem={(item) => <UnresolvedRow item={item} />}
        isGrouped
        header={
          <>
            <LockStatusCard lockedThrough={lockedThrough} />
            <DateTimeField
              mode="date"
              label={t('periodLock.dateLabel')}
              value={lockDate}
              minimumDate={lockedThrough ? addCalendarDays(lockedThrough, 1) : undefined}
              maximumDate={addCalendarDays(getToday(), -1)}
              onChange={setLockDate}
            />
            {unresolvedCount ? (
              <Notice
                tone="warning"
                icon="flag"
                title={t('periodLock.unresolvedCount', { count: unresolvedCount })}
                message={t('periodLock.unresolvedHint')}
                isAnnounced
              />
            ) : null}
          </>
        }
        empty={
          <Notice
            tone="success"
            icon="checkCircle"
            title={t('periodLock.ready')}
            message={t('periodLock.readyHint')}
            isAnnounced
          />
        }
      />
      {!query.isLoadingError && (
        <ScreenFooter>
          <LockButton lockDate={lockDate} isDisabled={unresolvedCount !== 0} />
        </ScreenFooter>
      )}
    </>
  );
}
