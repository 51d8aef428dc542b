import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import type { PunchKind } from '@/api/generated';
import { LocationAccessNotice } from '@/components/clock/location-access-notice';
import { LongShiftNotice } from '@/components/clock/long-shift-notice';
import { MapActionButton } from '@/components/clock/map-action-button';
import { OffClockStatus } from '@/components/clock/off-clock-status';
import { PrivacyLine } from '@/components/clock/privacy-line';
import {
  MainPunchButton,
  type PunchControlsProps,
  SecondaryPunchControls,
} from '@/components/clock/punch-controls';
import { PunchFeedback } from '@/components/clock/punch-feedback';
import { RefusedPunches } from '@/components/clock/refused-punches';
import { ShiftStatus } from '@/components/clock/shift-status';
import { SHADOWS } from '@/constants/colors';
import type { ClockLayout } from '@/hooks/clock/use-clock-layout';
import type { MapAction } from '@/hooks/clock/use-map-actions';
import { useTapLock } from '@/hooks/clock/use-tap-lock';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import type { ClockSite, ClockView } from '@/lib/clock/clock-view';

interface ClockPanelProps extends Pick<PunchControlsProps, 'onPunch'> {
  view: ClockView;
  site: ClockSite | undefined;
  layout: ClockLayout;
  /** Listed in the panel while it covers the map. */
  mapActions: MapAction[];
}

/** The state and notices scroll when they are tall, so that the main button always stays in view. */
export function ClockPanel({
  view,
  site,
  layout: { isMapVisible, createLayoutHandler },
  mapActions,
  onPunch,
}: ClockPanelProps): ReactElement {
  const tabBarHeight = useBottomTabBarHeight();
  const hasShortLines = useHasShortLines();
  const scrollViewRef = useRef<ScrollView>(null);
  const shift = view.runningShift;
  const state = shift?.state ?? 'closed';
  const { isLocked, lockControls } = useTapLock(state);

  function scrollToStatus(): void {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function handlePunch(kind: PunchKind, breakPaid: boolean | null): void {
    if (!isLocked) {
      lockControls();
      onPunch(kind, breakPaid);
      scrollToStatus();
    }
  }

  const secondaryControls = (
    <>
      <SecondaryPunchControls state={state} isLocked={isLocked} onPunch={handlePunch} />
      {state !== 'open' && <PrivacyLine />}
    </>
  );

  return (
    <View
      // Not an array: NativeWind would append each `className` to the memoised instance.
      style={{ ...SHADOWS.floating, paddingBottom: tabBarHeight }}
      className={clsx(
        '-mx-px shrink rounded-t-panel border-x border-t border-border bg-card',
        !isMapVisible && 'mt-3 grow',
      )}
    >
      <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} className="rounded-t-panel">
        <View
          testID="clock-status"
          className="gap-3 px-5 pt-[18px]"
          onLayout={createLayoutHandler('status')}
        >
          {shift ? (
            <ShiftStatus shift={shift} site={site} />
          ) : (
            <OffClockStatus view={view} site={site} />
          )}
          {shift && <LongShiftNotice shift={shift} />}
          <PunchFeedback site={site} />
          <RefusedPunches />
          <LocationAccessNotice site={site} />
          {hasShortLines && secondaryControls}
        </View>
        {!isMapVisible && (
          <View className="flex-row flex-wrap gap-2 px-5 pt-3">
            {mapActions.map((action) => (
              <MapActionButton
                key={action.label}
                {...action}
                onPress={() => {
                  action.onPress();
                  scrollToStatus();
                }}
              />
            ))}
          </View>
        )}
      </ScrollView>
      <View className="gap-3 px-5 pb-3.5 pt-3" onLayout={createLayoutHandler('controls')}>
        <MainPunchButton state={state} isLocked={isLocked} onPunch={handlePunch} />
        {!hasShortLines && secondaryControls}
      </View>
    </View>
  );
}
