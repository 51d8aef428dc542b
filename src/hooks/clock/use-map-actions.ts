import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import { useIsSharing } from '@/hooks/clock/use-is-sharing';
import { useLocationAccess } from '@/hooks/clock/use-location-access';
import type { SiteSelection } from '@/hooks/clock/use-selected-site';
import type { ClockSite } from '@/lib/clock/clock-view';
import { canReadLocation } from '@/lib/clock/location-access';
import { getFixStatus } from '@/lib/clock/zone';
import { usePosition } from '@/stores/position';

export interface MapAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Lists the actions that apply now: a position check, a switch of site, and the sharing setting. */
export function useMapActions(
  sites: ClockSite[],
  { site, selectSite }: SiteSelection,
  onCheckPosition: () => void,
): MapAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access } = useLocationAccess();
  const isSharing = useIsSharing();
  const isReading = usePosition((position) => position.watchCount > 0);
  const suggestedSite = usePosition(({ fix }) => {
    const sitesAtFix = sites.filter(
      (candidate) => fix && getFixStatus(fix, candidate) === 'in_zone',
    );
    return site && sitesAtFix.includes(site) ? undefined : sitesAtFix[0];
  });

  const actions: MapAction[] = [];
  if (site && !isReading && (access === 'undetermined' || canReadLocation(access))) {
    actions.push({ icon: 'locate', label: t('clock.position.check'), onPress: onCheckPosition });
  }
  if (suggestedSite) {
    actions.push({
      icon: 'site',
      label: t('clock.site.switchTo', { name: suggestedSite.name }),
      onPress: () => {
        selectSite(suggestedSite.id);
      },
    });
  }
  if (isSharing) {
    actions.push({
      icon: 'liveLocation',
      label: t('clock.sharing.sign'),
      onPress: () => {
        navigation.navigate('Tabs', { screen: 'Profile' });
      },
    });
  }
  return actions;
}
