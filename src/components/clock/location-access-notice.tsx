import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useLocationAccess } from '@/hooks/clock/use-location-access';
import { useAdapters } from '@/hooks/use-adapters';
import type { ClockSite } from '@/lib/clock/clock-view';

export function LocationAccessNotice({
  site,
}: {
  site: ClockSite | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { access } = useLocationAccess();
  if (access === undefined || access === 'granted' || access === 'undetermined') {
    return null;
  }
  // Without precise location the system hides the Wi-Fi name, so only a listed address can match.
  const consequence = t(site?.hasNetworkIps ? 'clock.access.withWifi' : 'clock.access.withoutWifi');
  return (
    <Notice
      tone="warning"
      icon="locationOff"
      title={t(`clock.access.${access}`)}
      message={`${t('clock.access.purpose')} ${consequence}`}
      actions={[
        { label: t('clock.access.openSettings'), onPress: () => void system.openSettings() },
      ]}
    />
  );
}
