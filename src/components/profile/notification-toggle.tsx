import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { showErrorToast } from '@/components/ui/toast';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useMembership } from '@/hooks/account/use-membership';
import { useUpdateMe } from '@/hooks/profile/use-update-me';

const SETTING_TILES = {
  notifyDecisions: { icon: 'checkCircle', tone: 'success' },
  notifyReminders: { icon: 'timer', tone: 'warning' },
  notifyNewRequests: { icon: 'inbox', tone: 'info' },
} as const;

export function NotificationToggle({
  setting,
}: {
  setting: keyof typeof SETTING_TILES;
}): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const updateMe = useUpdateMe();
  const pendingValue = updateMe.isPending ? updateMe.variables[setting] : null;

  return (
    <ToggleRow
      leading={<IconTile {...SETTING_TILES[setting]} />}
      title={t(`profile.notifications.${setting}.title`)}
      subtitle={t(`profile.notifications.${setting}.body`)}
      isOn={pendingValue ?? member[setting]}
      onChange={(isOn) => updateMe.mutate({ [setting]: isOn }, { onError: showErrorToast })}
    />
  );
}
