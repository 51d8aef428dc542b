import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useIsOnSiteWifi } from '@/hooks/clock/use-is-on-site-wifi';
import { useFormat } from '@/hooks/use-format';
import type { ClockSite } from '@/lib/clock/clock-view';
import { getFixStatus } from '@/lib/clock/zone';
import { computeDistanceM } from '@/lib/geo';
import { usePosition } from '@/stores/position';

const BADGE_STYLES = {
  locating: { tone: 'neutral', icon: 'locationWeak' },
  in_zone: { tone: 'success', icon: 'inZone' },
  outside_zone: { tone: 'warning', icon: 'outsideZone' },
  position_weak: { tone: 'warning', icon: 'locationWeak' },
  on_wifi: { tone: 'success', icon: 'wifi' },
} as const;

function PositionReading({ site }: { site: ClockSite }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const fix = usePosition((position) => position.fix);
  const isOnSiteWifi = useIsOnSiteWifi(site);

  const fixStatus = fix ? getFixStatus(fix, site) : 'locating';
  const isFixUsable = fixStatus === 'in_zone' || fixStatus === 'outside_zone';
  const status = isOnSiteWifi && !isFixUsable ? 'on_wifi' : fixStatus;

  return (
    <>
      <Chip label={t(`clock.position.${status}`)} {...BADGE_STYLES[status]} />
      {fix?.accuracyM ? (
        <Text variant="caption" color="secondary" isTabular>
          {isFixUsable
            ? t('clock.position.distance', {
                distance: formatDistance(computeDistanceM(fix, site)),
              })
            : t('clock.position.accuracy', { distance: formatDistance(fix.accuracyM) })}
        </Text>
      ) : null}
    </>
  );
}

interface PositionBadgeProps {
  site: ClockSite | undefined;
  /** Puts the distance beside the badge instead of under it. */
  isInline: boolean;
}

/** The zone badge and the distance, for as long as the position is being read. */
export function PositionBadge({ site, isInline }: PositionBadgeProps): ReactElement | null {
  const isReading = usePosition((position) => position.watchCount > 0);
  if (!isReading || !site) {
    return null;
  }
  return (
    <View
      accessible
      className={isInline ? 'shrink flex-row flex-wrap items-center gap-x-2' : 'items-end gap-1'}
    >
      <PositionReading site={site} />
    </View>
  );
}
