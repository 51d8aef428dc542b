import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette);
  return vars(
    Object.fromEntries(entries.map(([name, color]) => [`--${name}`, toRgbChannels(color)])),
  );
}

const VARIABLES = { light: createVariables(PALETTES.light), dark: createVariables(PALETTES.dark) };

interface ColorScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Resolves colour classes and `useColors` to `scheme` for its descendants. */
export function ColorScope({ scheme, className, children }: ColorScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
