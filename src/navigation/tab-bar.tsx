import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import { useApprovalCount } from '@/hooks/approvals/use-approval-count';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { useIsLargeText } from '@/hooks/use-is-large-text';

const TABS = {
  Clock: { icon: 'clock', labelKey: 'common.tabs.clock' },
  Timesheet: { icon: 'calendar', labelKey: 'common.tabs.timesheet' },
  Requests: { icon: 'document', labelKey: 'common.tabs.requests' },
  Manage: { icon: 'people', labelKey: 'common.tabs.manage' },
  Profile: { icon: 'person', labelKey: 'common.tabs.profile' },
} as const;

const MIN_BOTTOM_MARGIN = 12;

// With less window width for each tab, the labels need the side margins too.
const MIN_TAB_WIDTH = 72;

interface TabButtonProps {
  name: keyof typeof TABS;
  isSelected: boolean;
  isLabelVisible: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({
  name,
  isSelected,
  isLabelVisible,
  badgeCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(TABS[name].labelKey);
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('common.tabs.withCount', { label, count: badgeCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-w-11 shrink grow items-center justify-center gap-0.5 py-2 active:opacity-60"
    >
      <View
        className={clsx(
          'h-[30px] w-12 items-center justify-center rounded-full',
          isSelected ? 'bg-accent' : 'bg-card',
        )}
      >
        <Icon name={TABS[name].icon} size={22} color={isSelected ? 'onAccent' : 'secondary'} />
        {badgeCount > 0 && (
          <View className="absolute -end-1 -top-2 min-h-[21px] min-w-[21px] items-center justify-center rounded-full border-2 border-card bg-foreground px-1">
            <Text variant="tab" color="card" allowFontScaling={false}>
              {badgeCount > 99 ? '99+' : badgeCount}
            </Text>
          </View>
        )}
      </View>
      {isLabelVisible && (
        <Text
          variant="tab"
          color={isSelected ? 'foreground' : 'secondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const approvalCount = useApprovalCount();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width / state.routes.length < MIN_TAB_WIDTH;
  const hasShortLines = useHasShortLines();
  const canFitAllLabels = !(isNarrow && isLargeText);
  return (
    <View
      pointerEvents="box-none"
      className={clsx('absolute inset-x-0 bottom-0', isNarrow || hasShortLines ? 'px-1.5' : 'px-5')}
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View
        role="tablist"
        style={SHADOWS.floating}
        className="flex-row rounded-full border border-border bg-card px-2"
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof typeof TABS}
            isSelected={index === state.index}
            isLabelVisible={canFitAllLabels || index === state.index}
            badgeCount={route.name === 'Manage' ? approvalCount : 0}
            onPress={() => {
              navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </View>
  );
}
