import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

const RINGS = [
  { r: 298, fillOpacity: 0.03, strokeOpacity: 0.08 },
  { r: 230, fillOpacity: 0.04, strokeOpacity: 0.2 },
  { r: 165, fillOpacity: 0.06, strokeOpacity: 0.3 },
  { r: 105, fillOpacity: 0.08, strokeOpacity: 0.4 },
  { r: 50, fillOpacity: 0.1, strokeOpacity: 0.55 },
  { r: 10, fillOpacity: 1, strokeOpacity: 1 },
];

/** Concentric zones around a point near the upper end corner of the parent. */
export function HeroRings(): ReactElement {
  const { accent } = useColors();
  return (
    <View aria-hidden className="absolute -end-[210px] top-[40%] -mt-[300px]">
      <Svg width={600} height={600} viewBox="-300 -300 600 600">
        {RINGS.map((ring) => (
          <Circle key={ring.r} {...ring} fill={accent} stroke={accent} />
        ))}
      </Svg>
    </View>
  );
}
