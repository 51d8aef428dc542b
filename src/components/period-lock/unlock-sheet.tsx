import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/corrections/reason-sheet';
import { DateTimeField } from '@/components/ui/date-time-field';
import type { SheetProps } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useSetPeriodLock } from '@/hooks/period-lock/use-set-period-lock';
import { addCalendarDays, getMonthStartDate } from '@/lib/calendar';

interface UnlockSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  lockedThrough: string;
}

export function UnlockSheet({ lockedThrough, isOpen, onClose }: UnlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const [fromDate, setFromDate] = useState(getMonthStartDate(lockedThrough));
  const [unlocksAll, setUnlocksAll] = useState(false);
  const mutation = useSetPeriodLock(() => {
    showToast(t('periodLock.unlock.done'));
    onClose();
  });
  return (
    <ReasonSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('periodLock.unlock.title')}
      message={t('periodLock.unlock.message')}
      confirmLabel={t('periodLock.unlock.action')}
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={(reason) => {
        mutation.mutate({
          lockedThrough: unlocksAll ? null : addCalendarDays(fromDate, -1),
          reason,
        });
      }}
    >
      <ToggleRow title={t('periodLock.unlock.all')} isOn={unlocksAll} onChange={setUnlocksAll} />
      {!unlocksAll && (
        <DateTimeField
          mode="date"
          label={t('periodLock.unlock.from')}
          value={fromDate}
          maximumDate={lockedThrough}
          onChange={setFromDate}
        />
      )}
    </ReasonSheet>
  );
}
