import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useMapColors } from '@/hooks/map/use-map-colors';

/** The glyph is a path, not an `Icon`: Android rasterises a marker before the icon font loads. */
export function SitePin(): ReactElement {
  const colors = useMapColors();

  return (
    <Svg width={44} height={44} viewBox="0 0 44 44">
      <Circle
        cx={22}
        cy={22}
        r={19}
        fill={colors.onAccent}
        stroke={colors.markerBorder}
        strokeWidth={3}
      />
      <Path
        d="M15 29V19h4v-4h7v7h3v7z M18.5 22.5v.1 M18.5 25.7v.1 M22.5 19v.1 M22.5 22.5v.1 M22.5 26v3 M26 25.7v.1"
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
