import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SitePicker, type SitePickerProps } from '@/components/clock/site-picker';
import { InboxButton } from '@/components/inbox/inbox-button';
import { Chip } from '@/components/ui/chip';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { useIsOnline } from '@/hooks/use-is-online';

export function ClockHeader({
  onLayout,
  ...pickerProps
}: SitePickerProps & Pick<ViewProps, 'onLayout'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const hasShortLines = useHasShortLines();
  return (
    <View
      pointerEvents="box-none"
      className="gap-2 px-5"
      style={{ paddingTop: insets.top + 8 }}
      onLayout={onLayout}
    >
      <View className="flex-row items-center gap-3">
        <SitePicker {...pickerProps} />
        <InboxButton />
      </View>
      {!isOnline && (
        <Chip
          tone="info"
          icon="offline"
          label={t(hasShortLines ? 'clock.offlineShort' : 'clock.offline')}
          className="self-center"
        />
      )}
    </View>
  );
}
