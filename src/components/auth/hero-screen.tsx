import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/auth/brand-mark';
import { HeroRings } from '@/components/auth/hero-rings';
import { Text } from '@/components/ui/text';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { ColorScope } from '@/providers/color-scope';

// Room for a field's error and for the button under it.
const KEYBOARD_CLEARANCE = 130;
const BRAND_TOP_MARGIN = 20;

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
  const hasShortLines = useHasShortLines();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View className="flex-1 bg-card">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > BRAND_TOP_MARGIN)
        }
      >
        <ColorScope
          scheme="dark"
          className="-mb-8 grow justify-between gap-8 overflow-hidden bg-page px-6 pb-14"
        >
          <HeroRings />
          <View style={{ paddingTop: insets.top + BRAND_TOP_MARGIN }}>
            <BrandMark />
          </View>
          {!hasShortLines && headline}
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
      {/* The status bar's light icons need a dark ground once content scrolls under them. */}
      {isScrolled && (
        <ColorScope scheme="dark" className="absolute inset-x-0 top-0">
          <View className="bg-page" style={{ height: insets.top }} />
        </ColorScope>
      )}
    </View>
  );
}
