import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { LocationAccessNotice } from '@/components/clock/location-access-notice';
import { LongShiftNotice } from '@/components/clock/long-shift-notice';
import { OffClockStatus } from '@/components/clock/off-clock-status';
import { PrivacyLine } from '@/components/clock/privacy-line';
import { PunchControls } from '@/components/clock/punch-controls';
import { PunchFeedback } from '@/components/clock/punch-feedback';
import { RefusedPunches } from '@/components/clock/refused-punches';
import { ShiftStatus } from '@/components/clock/shift-status';
import { SHADOWS } from '@/constants/colors';
import type { ClockSite, ClockView } from '@/lib/clock/clock-view';

interface ClockPanelProps extends Pick<ViewProps, 'onLayout'> {
  view: ClockView;
  site: ClockSite | undefined;
  onPunch: ComponentProps<typeof PunchControls>['onPunch'];
}

/** The state and notices scroll when they are tall, so that the punch controls always stay in view. */
export function ClockPanel({ view, site, onPunch, onLayout }: ClockPanelProps): ReactElement {
  const tabBarHeight = useBottomTabBarHeight();
  const shift = view.runningShift;
  return (
    <View
      onLayout={onLayout}
      style={[SHADOWS.floating, { paddingBottom: tabBarHeight + 14 }]}
      className="-mx-px shrink gap-3 rounded-t-panel border-x border-t border-border bg-card px-5 pt-[18px]"
    >
      <ScrollView alwaysBounceVertical={false}>
        <View className="gap-3">
          {shift ? (
            <ShiftStatus shift={shift} site={site} />
          ) : (
            <OffClockStatus view={view} site={site} />
          )}
          {shift && <LongShiftNotice shift={shift} />}
          <PunchFeedback site={site} />
          <RefusedPunches />
          <LocationAccessNotice site={site} />
        </View>
      </ScrollView>
      <PunchControls state={shift?.state ?? 'closed'} onPunch={onPunch} />
      {shift?.state !== 'open' && <PrivacyLine />}
    </View>
  );
}
