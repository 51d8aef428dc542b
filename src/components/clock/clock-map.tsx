import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapInsets } from '@/adapters/map';
import { useAdapters } from '@/hooks/use-adapters';
import type { ClockSite } from '@/lib/clock/clock-view';
import { usePosition } from '@/stores/position';

export function ClockMap({ site, insets }: { site: ClockSite; insets?: MapInsets }): ReactElement {
  const { t } = useTranslation();
  const { ZoneMap } = useAdapters().map;
  const fix = usePosition((position) => position.fix);
  return (
    <View className="absolute inset-0">
      <ZoneMap
        centre={site}
        radiusM={site.radiusM}
        fix={fix}
        insets={insets}
        accessibilityLabel={t('clock.site.mapLabel', { name: site.name })}
      />
    </View>
  );
}
