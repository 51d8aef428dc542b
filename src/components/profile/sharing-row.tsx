import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FactRow } from '@/components/profile/fact-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useMembership } from '@/hooks/account/use-membership';
import { useUpdateMe } from '@/hooks/profile/use-update-me';

const SHARING_FACTS = [
  { name: 'what', icon: 'map', tone: 'info' },
  { name: 'when', icon: 'timer', tone: 'warning' },
  { name: 'choice', icon: 'privacy', tone: 'success' },
] as const;

/** Turning sharing on takes a confirmation that explains it. Turning it off takes one tap. */
export function SharingRow(): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const optIn = useUpdateMe();
  const optOut = useUpdateMe();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSharing = member.shareLiveLocation && !optOut.isPending;

  function closeConfirmation(): void {
    setIsConfirming(false);
    optIn.reset();
  }

  function startSharing(): void {
    optIn.mutate(
      { shareLiveLocation: true },
      {
        onSuccess: () => {
          showToast(t('profile.sharing.turnedOn'));
          closeConfirmation();
        },
      },
    );
  }

  function stopSharing(): void {
    optOut.mutate(
      { shareLiveLocation: false },
      { onSuccess: () => showToast(t('profile.sharing.turnedOff')), onError: showErrorToast },
    );
  }

  return (
    <>
      <ToggleRow
        leading={<IconTile icon="liveLocation" tone="info" />}
        title={t('profile.sharing.toggle')}
        subtitle={t(isSharing ? 'profile.sharing.whenOn' : 'profile.sharing.whenOff')}
        isOn={isSharing}
        onChange={(isOn) => (isOn ? setIsConfirming(true) : stopSharing())}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={t('profile.sharing.title')}
        confirmLabel={t('profile.sharing.confirm')}
        cancelLabel={t('profile.sharing.cancel')}
        isBusy={optIn.isPending}
        error={optIn.error}
        onConfirm={startSharing}
      >
        <View>
          {SHARING_FACTS.map(({ name, ...tile }) => (
            <FactRow
              key={name}
              {...tile}
              title={t(`profile.sharing.${name}.title`)}
              body={t(`profile.sharing.${name}.body`)}
            />
          ))}
        </View>
      </ConfirmSheet>
    </>
  );
}
