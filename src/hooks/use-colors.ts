import { use } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/colors';
import { ColorSchemeContext } from '@/providers/color-scope';

/** Returns the current palette, for props that take a colour value instead of a class. */
export function useColors(): Palette & { scheme: ColorScheme } {
  const scheme = use(ColorSchemeContext);
  return { ...PALETTES[scheme], scheme };
}
