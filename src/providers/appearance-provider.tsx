import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/colors';
import { ColorScope } from '@/providers/color-scope';
import { usePreferences } from '@/stores/preferences';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The keyboard and the system pickers follow this setting.
  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  return (
    <ColorScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorScope>
  );
}
