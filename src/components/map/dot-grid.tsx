import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMapColors } from '@/hooks/map/use-map-colors';

const GRID_SPACING = 24;

/** A neutral ground for the diagrams, which know no streets. */
export function DotGrid(): ReactElement {
  const colors = useMapColors();
  const { width, height } = useWindowDimensions();
  const rows = Array.from(
    { length: Math.ceil(height / GRID_SPACING) },
    (_, index) => `M${GRID_SPACING / 2} ${(index + 0.5) * GRID_SPACING}H${width}`,
  );

  return (
    <Svg width="100%" height="100%" style={{ backgroundColor: colors.ground }}>
      <Path
        d={rows.join('')}
        stroke={colors.grid}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray={[0.1, GRID_SPACING]}
      />
    </Svg>
  );
}
