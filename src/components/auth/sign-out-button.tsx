import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useSignOut } from '@/hooks/account/use-sign-out';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      label={t('auth.signOut')}
      variant="plain"
      size="small"
      isBusy={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
