import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClockMap } from '@/components/clock/clock-map';
import { PositionBadge } from '@/components/clock/position-badge';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { isolateText } from '@/lib/bidi';
import type { ClockSite } from '@/lib/clock/clock-view';

interface MapSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  site: ClockSite;
}

/** Shows the map while the panel covers the one on the screen. */
export function MapSheet({ site, ...sheetProps }: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('clock.site.map')}>
      {/* A drag moves the sheet, not the map. */}
      <View pointerEvents="none" className="h-60 overflow-hidden rounded-card">
        <ClockMap site={site} />
      </View>
      <PositionBadge site={site} isInline />
      <View>
        <Text variant="rowTitle">{site.name}</Text>
        <Text variant="caption" color="secondary">
          {isolateText(site.address)}
        </Text>
      </View>
    </Sheet>
  );
}
