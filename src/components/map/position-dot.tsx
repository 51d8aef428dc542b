import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useMapColors } from '@/hooks/map/use-map-colors';

export function PositionDot(): ReactElement {
  const colors = useMapColors();

  return (
    <Svg width={40} height={40} viewBox="0 0 40 40" testID="position-dot">
      <Circle cx={20} cy={20} r={20} fill={colors.positionHalo} />
      <Circle
        cx={20}
        cy={20}
        r={8}
        fill={colors.position}
        stroke={colors.markerBorder}
        strokeWidth={3}
      />
    </Svg>
  );
}
