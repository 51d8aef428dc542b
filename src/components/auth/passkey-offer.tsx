import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useCanUsePasskeys } from '@/hooks/profile/use-can-use-passkeys';
import { useRegisterPasskey } from '@/hooks/profile/use-register-passkey';
import { useIsPasskeyOfferDue } from '@/stores/passkey-offer';

function closeOffer(): void {
  useIsPasskeyOfferDue.setState(false);
}

export function PasskeyOffer(): ReactElement {
  const { t } = useTranslation();
  const isDue = useIsPasskeyOfferDue();
  const canUsePasskeys = useCanUsePasskeys();
  const registration = useRegisterPasskey();
  return (
    <ConfirmSheet
      isOpen={isDue && canUsePasskeys}
      onClose={closeOffer}
      title={t('auth.passkeyOffer.title')}
      message={t('auth.passkeyOffer.message')}
      confirmLabel={t('auth.passkeyOffer.accept')}
      cancelLabel={t('auth.passkeyOffer.decline')}
      isBusy={registration.isPending}
      error={registration.error}
      onConfirm={() => registration.mutate(undefined, { onSuccess: closeOffer })}
    />
  );
}
