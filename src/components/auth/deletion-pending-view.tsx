import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '@/components/auth/hero-screen';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { useCancelDeletion } from '@/hooks/auth/use-cancel-deletion';
import { useFormat } from '@/hooks/use-format';

interface DeletionPendingViewProps {
  email: string;
  purgeAt: string;
}

export function DeletionPendingView({ email, purgeAt }: DeletionPendingViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormat();
  const cancellation = useCancelDeletion();
  return (
    <HeroScreen title={t('auth.deletion.title')} message={t('auth.deletion.message', { email })}>
      <Notice
        tone="warning"
        icon="hourglass"
        title={t('auth.deletion.purgeDate', { date: formatDate(getDate(purgeAt), 'long') })}
        message={t('auth.deletion.purgeDetail')}
      />
      <ErrorNotice error={cancellation.error} />
      <Button
        label={t('auth.deletion.cancel')}
        className="mt-2"
        isBusy={cancellation.isPending}
        onPress={cancellation.mutate}
      />
      <SignOutButton />
    </HeroScreen>
  );
}
