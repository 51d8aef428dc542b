import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import type { MapInsets } from '@/adapters/map';
import { DotGrid } from '@/components/map/dot-grid';
import { createProjection, type MapProjection } from '@/lib/map-projection';
import type { MapRegion } from '@/lib/map-region';

export interface DiagramProps {
  insets?: MapInsets;
  accessibilityLabel: string;
  /** Fills the view under the drawing. */
  backdrop?: ReactNode;
}

interface DiagramFrameProps extends DiagramProps {
  region: MapRegion | null;
  children: (projection: MapProjection, layout: LayoutRectangle) => ReactNode;
}

/** Fills its parent, and renders `children` once it knows the scale that fits `region`. */
export function DiagramFrame({
  region,
  insets,
  accessibilityLabel,
  backdrop,
  children,
}: DiagramFrameProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const isDrawable = region !== null && layout !== null && layout.width > 0;

  return (
    <View className="absolute inset-0 items-center justify-center overflow-hidden">
      <View
        className="absolute inset-0"
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
      >
        {backdrop ?? <DotGrid />}
      </View>
      {isDrawable && children(createProjection(region, layout, insets), layout)}
    </View>
  );
}
