import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/auth/brand-mark';
import { HeroRings } from '@/components/auth/hero-rings';
import { Text } from '@/components/ui/text';
import { ColorScope } from '@/providers/color-scope';

// Room for a field's error and for the button under it.
const KEYBOARD_CLEARANCE = 130;

interface HeroScreenProps {
  headline?: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens before membership: the brand on a dark ground, above a panel. */
export function HeroScreen({ headline, title, message, children }: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-card">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <ColorScope
          scheme="dark"
          className="-mb-8 grow justify-between gap-8 overflow-hidden bg-page px-6 pb-14"
        >
          <HeroRings />
          <View style={{ paddingTop: insets.top + 20 }}>
            <BrandMark />
          </View>
          {headline}
        </ColorScope>
        <View
          className="-mx-px gap-3 rounded-t-panel border-x border-t border-border bg-card px-6 pt-7"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="gap-1.5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="paragraph" color="secondary">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
