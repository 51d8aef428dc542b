import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import type { RecentPunch } from '@/api/generated';
import { useColors } from '@/hooks/use-colors';

const RADIUS = 4;
const CURRENT_RADIUS = 6;
const CENTRE = CURRENT_RADIUS + 1;

interface DistanceDotProps {
  punch: RecentPunch;
  height: number;
  isCurrent: boolean;
}

/** A dot `height` above the chart's baseline. A punch without a distance is a ring. */
export function DistanceDot({ punch, height, isCurrent }: DistanceDotProps): ReactElement {
  const colors = useColors();
  const color = punch.verdict === 'flagged' ? colors.warning : colors.success;
  const isOutside = punch.distanceM !== null && punch.distanceM > punch.radiusM;
  return (
    <Svg width={2 * CENTRE} height={CENTRE + height}>
      {isOutside && (
        <Line
          x1={CENTRE}
          y1={CENTRE}
          x2={CENTRE}
          y2={CENTRE + height}
          stroke={color}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
      )}
      <Circle
        cx={CENTRE}
        cy={CENTRE}
        r={(isCurrent ? CURRENT_RADIUS : RADIUS) - 0.5}
        fill={punch.distanceM === null ? colors.card : color}
        stroke={color}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
