import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PeriodLockChangeRead } from '@/api/generated';
import { ReviewComment } from '@/components/requests/review-comment';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { useHasNarrowRows } from '@/hooks/use-has-narrow-rows';
import { addCalendarDays } from '@/lib/calendar';
import { joinDetails, stackDetails } from '@/lib/details';
import { preventWrap } from '@/lib/line-breaks';

export function LockChangeRow({ change }: { change: PeriodLockChangeRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const hasNarrowRows = useHasNarrowRows();
  const { lockedThrough, isUnlock, reason } = change;
  const details = joinDetails(change.authorName, formatDateTime(change.createdAt));

  function describeChange(): string {
    if (lockedThrough === null) {
      return t('periodLock.history.unlockedAll');
    }
    const boundaryDate = isUnlock ? addCalendarDays(lockedThrough, 1) : lockedThrough;
    const date = preventWrap(formatDate(boundaryDate, 'medium'));
    return t(isUnlock ? 'periodLock.history.unlockedFrom' : 'periodLock.locked', { date });
  }

  return (
    <View>
      <ListRow
        leading={
          <IconTile icon={isUnlock ? 'unlock' : 'lock'} tone={isUnlock ? 'warning' : 'success'} />
        }
        title={describeChange()}
        subtitle={hasNarrowRows ? stackDetails(details) : details}
      />
      {reason !== null && (
        <View className="pb-3">
          <ReviewComment comment={reason} />
        </View>
      )}
    </View>
  );
}
