import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PeriodLockChangeRead } from '@/api/generated';
import { ReviewComment } from '@/components/requests/review-comment';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { addCalendarDays } from '@/lib/calendar';
import { joinDetails } from '@/lib/details';

export function LockChangeRow({ change }: { change: PeriodLockChangeRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const { lockedThrough, isUnlock, reason } = change;

  function describeChange(): string {
    if (lockedThrough === null) {
      return t('periodLock.history.unlockedAll');
    }
    const firstUnlockedDate = addCalendarDays(lockedThrough, 1);
    return isUnlock
      ? t('periodLock.history.unlockedFrom', { date: formatDate(firstUnlockedDate, 'medium') })
      : t('periodLock.locked', { date: formatDate(lockedThrough, 'medium') });
  }

  return (
    <View>
      <ListRow
        leading={
          <IconTile icon={isUnlock ? 'unlock' : 'lock'} tone={isUnlock ? 'warning' : 'success'} />
        }
        title={describeChange()}
        subtitle={joinDetails(change.authorName, formatDateTime(change.createdAt))}
      />
      {reason !== null && (
        <View className="pb-3">
          <ReviewComment comment={reason} />
        </View>
      )}
    </View>
  );
}
