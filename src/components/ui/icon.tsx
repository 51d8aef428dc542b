import { MaterialIcons_400Regular } from '@expo-google-fonts/material-icons/400Regular';
import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { DIRECTIONAL_ICONS, type IconName, ICONS } from '@/constants/icons';
import { SUPPORTED_LANGUAGES } from '@/constants/supported-languages';
import { useColors } from '@/hooks/use-colors';
import { useLanguage } from '@/hooks/use-language';

// The filled Material font matches the filled SF Symbols; expo-symbols' default font is outlined.
const WEIGHT = {
  ios: 'semibold',
  android: { name: 'MaterialIcons_400Regular', font: MaterialIcons_400Regular },
} as const;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const colors = useColors();
  const { direction } = SUPPORTED_LANGUAGES[useLanguage()];
  const { fontScale } = useWindowDimensions();
  const { ios, android } = ICONS[name];
  // Unlike an SF Symbol, a font glyph grows with the text size.
  const isGlyph = Platform.OS !== 'ios';
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <SymbolView
        name={{ ios, android, web: android }}
        weight={WEIGHT}
        size={isGlyph ? size / fontScale : size}
        style={{ width: size, height: size }}
        tintColor={colors[color]}
      />
    </View>
  );
}
