import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClockHeader } from '@/components/clock/clock-header';
import { ClockMap } from '@/components/clock/clock-map';
import { ClockPanel } from '@/components/clock/clock-panel';
import { LocationRationaleSheet } from '@/components/clock/location-rationale-sheet';
import { MapActionButton } from '@/components/clock/map-action-button';
import { MapSheet } from '@/components/clock/map-sheet';
import { useClockLayout } from '@/hooks/clock/use-clock-layout';
import { useLocationAccess } from '@/hooks/clock/use-location-access';
import { useLocationRationale } from '@/hooks/clock/use-location-rationale';
import { type MapAction, useMapActions } from '@/hooks/clock/use-map-actions';
import { usePositionWatch } from '@/hooks/clock/use-position-watch';
import { useRecordPunch } from '@/hooks/clock/use-record-punch';
import type { SiteSelection } from '@/hooks/clock/use-selected-site';
import { useKeepToastAbove } from '@/hooks/use-keep-toast-above';
import type { ClockSite, ClockView } from '@/lib/clock/clock-view';

interface SiteClockProps {
  view: ClockView;
  sites: ClockSite[];
  selection: SiteSelection;
}

/** The map of the selected site, with the site picker above it and the punch panel below. */
export function SiteClock({ view, sites, selection }: SiteClockProps): ReactElement {
  const { t } = useTranslation();
  const { site, siteId, siteName } = selection;
  const [isMapSheetOpen, setIsMapSheetOpen] = useState(false);
  const { access } = useLocationAccess();
  const { showRationale, sheetProps } = useLocationRationale();
  const recordPunch = useRecordPunch(() => showRationale('clockIn'));
  const checkPosition = usePositionWatch(view.runningShift);

  async function handleCheckPosition(): Promise<void> {
    if (access !== 'undetermined' || (await showRationale('positionCheck'))) {
      checkPosition();
    }
  }

  const mapActions = useMapActions(sites, selection, () => void handleCheckPosition());
  const layout = useClockLayout(mapActions.length);
  useKeepToastAbove(layout.reservedHeight);
  const openMapAction: MapAction = {
    icon: 'map',
    label: t('clock.site.map'),
    onPress: () => {
      setIsMapSheetOpen(true);
    },
  };

  return (
    <View className="flex-1 bg-page" onLayout={layout.createLayoutHandler('screen')}>
      {site && <ClockMap site={site} insets={layout.mapInsets} />}
      <ClockHeader
        sites={sites}
        selection={selection}
        onLayout={layout.createLayoutHandler('header')}
      />
      {layout.isMapVisible && (
        <View pointerEvents="box-none" className="grow items-center justify-end gap-2 px-5 pb-3">
          {mapActions.map((action) => (
            <MapActionButton key={action.label} {...action} isFloating />
          ))}
        </View>
      )}
      <ClockPanel
        view={view}
        site={site}
        layout={layout}
        mapActions={site ? [...mapActions, openMapAction] : mapActions}
        onPunch={(kind, breakPaid) => {
          recordPunch({ kind, breakPaid, siteId, siteName });
        }}
      />
      <LocationRationaleSheet {...sheetProps} />
      {site && (
        <MapSheet
          site={site}
          isOpen={isMapSheetOpen}
          onClose={() => {
            setIsMapSheetOpen(false);
          }}
        />
      )}
    </View>
  );
}
