import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PunchKind } from '@/api/generated';
import { ClockMap } from '@/components/clock/clock-map';
import { ClockPanel } from '@/components/clock/clock-panel';
import { LocationRationaleSheet } from '@/components/clock/location-rationale-sheet';
import { MapActions } from '@/components/clock/map-actions';
import { SitePicker } from '@/components/clock/site-picker';
import { InboxButton } from '@/components/inbox/inbox-button';
import { Chip } from '@/components/ui/chip';
import { useLocationAccess } from '@/hooks/clock/use-location-access';
import { useLocationRationale } from '@/hooks/clock/use-location-rationale';
import { usePositionWatch } from '@/hooks/clock/use-position-watch';
import { useRecordPunch } from '@/hooks/clock/use-record-punch';
import type { SiteSelection } from '@/hooks/clock/use-selected-site';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ClockSite, ClockView } from '@/lib/clock/clock-view';

// The part of the map that the buttons of `MapActions` cover.
const MAP_ACTIONS_HEIGHT = 32;

interface SiteClockProps {
  view: ClockView;
  sites: ClockSite[];
  selection: SiteSelection;
}

/** The map of the selected site, with the site picker above it and the punch panel below. */
export function SiteClock({
  view,
  sites,
  selection: { site, siteId, siteName, selectSite },
}: SiteClockProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const { access } = useLocationAccess();
  const { showRationale, sheetProps } = useLocationRationale();
  const recordPunch = useRecordPunch(() => showRationale('clockIn'));
  const checkPosition = usePositionWatch(view.runningShift);

  function handlePunch(kind: PunchKind, breakPaid: boolean | null): void {
    recordPunch({ kind, breakPaid, siteId, siteName });
  }

  async function handleCheckPosition(): Promise<void> {
    if (access !== 'undetermined' || (await showRationale('positionCheck'))) {
      checkPosition();
    }
  }

  return (
    <View className="flex-1 bg-page">
      {site && (
        <ClockMap
          site={site}
          insets={{ top: headerHeight, bottom: panelHeight + MAP_ACTIONS_HEIGHT }}
        />
      )}
      <View
        pointerEvents="box-none"
        className="gap-2 px-5"
        style={{ paddingTop: insets.top + 8 }}
        onLayout={(event) => {
          setHeaderHeight(event.nativeEvent.layout.height);
        }}
      >
        <View className="flex-row items-center gap-3">
          <SitePicker sites={sites} site={site} siteName={siteName} onSelect={selectSite} />
          <InboxButton />
        </View>
        {!isOnline && (
          <Chip tone="info" icon="offline" label={t('clock.offline')} className="self-center" />
        )}
      </View>
      <View pointerEvents="box-none" className="grow justify-end">
        <MapActions
          sites={sites}
          site={site}
          onSelectSite={selectSite}
          onCheckPosition={() => void handleCheckPosition()}
        />
      </View>
      <ClockPanel
        view={view}
        site={site}
        onLayout={(event) => {
          setPanelHeight(event.nativeEvent.layout.height);
        }}
        onPunch={handlePunch}
      />
      <LocationRationaleSheet {...sheetProps} />
    </View>
  );
}
