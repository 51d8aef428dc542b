import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { type PasskeySignInMutation, usePasskeySignIn } from '@/hooks/auth/use-passkey-sign-in';

function OutcomeNotice({ signIn }: { signIn: PasskeySignInMutation }): ReactElement | null {
  const { t } = useTranslation();
  if (isAxiosError(signIn.error)) return <ErrorNotice error={signIn.error} />;
  if (!signIn.isError && signIn.data !== 'cancelled') return null;
  return (
    <Notice
      tone={signIn.isError ? 'danger' : 'info'}
      icon={signIn.isError ? 'error' : 'info'}
      title={t(signIn.isError ? 'auth.signIn.passkeyFailed' : 'auth.signIn.passkeyCancelled')}
      message={t('auth.signIn.passkeyFallback')}
      isAnnounced
    />
  );
}

export function PasskeyButton(): ReactElement {
  const { t } = useTranslation();
  const signIn = usePasskeySignIn();
  return (
    <>
      <OutcomeNotice signIn={signIn} />
      <Button
        label={t('auth.signIn.usePasskey')}
        icon="passkey"
        variant="secondary"
        isBusy={signIn.isPending}
        onPress={signIn.mutate}
      />
    </>
  );
}
