import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';

import { DiagramItem } from '@/components/map/diagram-item';
import { SitePin } from '@/components/map/site-pin';
import { useMapColors } from '@/hooks/map/use-map-colors';
import type { ViewPoint } from '@/lib/map-projection';

interface ZoneLayerProps {
  layout: LayoutRectangle;
  centre: ViewPoint;
  radius: number;
  isEditable: boolean;
  onMove: (centre: ViewPoint) => void;
}

/** The zone's circle and pin, in points. When editable, a tap or a drag of the pin moves them. */
export function ZoneLayer({
  layout,
  centre,
  radius,
  isEditable,
  onMove,
}: ZoneLayerProps): ReactElement {
  const colors = useMapColors();
  const [dragPoint, setDragPoint] = useState<ViewPoint | null>(null);
  const point = dragPoint ?? centre;

  function translateCentre(drag: { translationX: number; translationY: number }): ViewPoint {
    return { x: centre.x + drag.translationX, y: centre.y + drag.translationY };
  }

  const tapGesture = Gesture.Tap()
    .withTestId('zone-tap')
    .enabled(isEditable)
    .runOnJS(true)
    .onEnd(({ x, y }) => onMove({ x: x - layout.width / 2, y: y - layout.height / 2 }));
  const dragGesture = Gesture.Pan()
    .withTestId('pin-drag')
    .enabled(isEditable)
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((drag) => setDragPoint(translateCentre(drag)))
    .onEnd((drag) => onMove(translateCentre(drag)))
    .onFinalize(() => setDragPoint(null));

  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View className="absolute inset-0" collapsable={false}>
          <Svg width={layout.width} height={layout.height}>
            <Circle
              cx={layout.width / 2 + point.x}
              cy={layout.height / 2 + point.y}
              r={radius}
              fill={colors.zoneFill}
              stroke={colors.zone}
              strokeWidth={2}
            />
          </Svg>
        </View>
      </GestureDetector>
      <DiagramItem point={point}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} testID="site-pin">
            <SitePin />
          </View>
        </GestureDetector>
      </DiagramItem>
    </>
  );
}
