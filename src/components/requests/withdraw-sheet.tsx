import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useWithdrawRequest } from '@/hooks/requests/use-withdraw-request';

interface WithdrawSheetProps {
  /** The sheet is open while this is set. */
  requestId: string | null;
  onClose: () => void;
}

/** Confirms and sends the withdrawal of a pending request of any kind. */
export function WithdrawSheet({ requestId, onClose }: WithdrawSheetProps): ReactElement {
  const { t } = useTranslation();
  const withdrawal = useWithdrawRequest();

  function closeSheet(): void {
    withdrawal.reset();
    onClose();
  }

  function confirmWithdrawal(): void {
    if (requestId === null) {
      return;
    }
    withdrawal.mutate(requestId, {
      onSuccess: () => {
        showToast(t('requests.withdrawal.done'));
        closeSheet();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={requestId !== null}
      onClose={closeSheet}
      title={t('requests.withdrawal.title')}
      message={t('requests.withdrawal.message')}
      confirmLabel={t('requests.withdrawal.confirm')}
      cancelLabel={t('requests.withdrawal.cancel')}
      isDestructive
      isBusy={withdrawal.isPending}
      error={withdrawal.error}
      onConfirm={confirmWithdrawal}
    />
  );
}
