import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useSetPeriodLock } from '@/hooks/period-lock/use-set-period-lock';
import { useFormat } from '@/hooks/use-format';
import { preventWrap } from '@/lib/line-breaks';

interface LockButtonProps {
  lockDate: string;
  isDisabled: boolean;
}

export function LockButton({ lockDate, isDisabled }: LockButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const date = formatDate(lockDate, 'medium');
  const mutation = useSetPeriodLock(() => {
    showToast(t('periodLock.locked', { date }));
    setIsConfirming(false);
  });
  return (
    <>
      <Button
        label={t('periodLock.lock', { date: preventWrap(date) })}
        icon="lock"
        isDisabled={isDisabled}
        isBusy={mutation.isPending}
        onPress={() => {
          mutation.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => {
          setIsConfirming(false);
        }}
        title={t('periodLock.confirm.title', { date })}
        message={t('periodLock.confirm.message')}
        confirmLabel={t('periodLock.confirm.action')}
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => {
          mutation.mutate({ lockedThrough: lockDate });
        }}
      />
    </>
  );
}
