import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapPill } from '@/components/clock/map-pill';
import { useIsSharing } from '@/hooks/clock/use-is-sharing';
import { useLocationAccess } from '@/hooks/clock/use-location-access';
import type { ClockSite } from '@/lib/clock/clock-view';
import { canReadLocation } from '@/lib/clock/location-access';
import { getFixStatus } from '@/lib/clock/zone';
import { usePosition } from '@/stores/position';

interface MapActionsProps {
  sites: ClockSite[];
  site: ClockSite | undefined;
  onSelectSite: (siteId: string) => void;
  onCheckPosition: () => void;
}

export function MapActions({
  sites,
  site,
  onSelectSite,
  onCheckPosition,
}: MapActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access } = useLocationAccess();
  const isSharing = useIsSharing();
  const { fix, watchCount } = usePosition();

  const canCheckPosition =
    site && watchCount === 0 && (access === 'undetermined' || canReadLocation(access));
  const sitesAtFix = fix
    ? sites.filter((candidate) => getFixStatus(fix, candidate) === 'in_zone')
    : [];
  const suggestedSite = site && sitesAtFix.includes(site) ? undefined : sitesAtFix[0];

  return (
    <View pointerEvents="box-none" className="items-center gap-2 px-5 py-3">
      {canCheckPosition && (
        <MapPill icon="locate" label={t('clock.position.check')} onPress={onCheckPosition} />
      )}
      {suggestedSite && (
        <MapPill
          icon="site"
          label={t('clock.site.switchTo', { name: suggestedSite.name })}
          onPress={() => {
            onSelectSite(suggestedSite.id);
          }}
        />
      )}
      {isSharing && (
        <MapPill
          icon="liveLocation"
          label={t('clock.sharing.sign')}
          onPress={() => {
            navigation.navigate('Tabs', { screen: 'Profile' });
          }}
        />
      )}
    </View>
  );
}
