import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ViewPoint } from '@/lib/map-projection';

interface DiagramItemProps {
  point: ViewPoint;
  children: ReactNode;
}

/** Centres `children` on `point` with a transform, which right-to-left layout does not mirror. */
export function DiagramItem({ point, children }: DiagramItemProps): ReactElement {
  return (
    <View
      className="absolute"
      style={{ transform: [{ translateX: point.x }, { translateY: point.y }] }}
    >
      {children}
    </View>
  );
}
