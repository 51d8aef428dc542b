import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentPunchesNotice } from '@/components/profile/unsent-punches-notice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { useClockView } from '@/hooks/clock/use-clock';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasUnsentPunches = useUnsentPunches().length > 0;
  const isOnClock = Boolean(useClockView()?.runningShift);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="signOut" />}
        title={t('profile.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t(
          hasUnsentPunches ? 'profile.signOut.confirmAnyway' : 'profile.signOut.action',
        )}
        cancelLabel={t('profile.signOut.cancel')}
        isDestructive
        isBusy={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
      >
        <UnsentPunchesNotice message={t('profile.signOut.unsentMessage')} />
        {isOnClock && (
          <Notice
            tone="info"
            icon="clock"
            title={t('profile.signOut.onClockTitle')}
            message={t('profile.signOut.onClockMessage')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
