import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { MarkerMapProps } from '@/adapters/map';
import { DiagramFrame, type DiagramProps } from '@/components/map/diagram-frame';
import { DiagramItem } from '@/components/map/diagram-item';
import { fitMarkerRegion } from '@/lib/map-region';

/** Draws markers to scale without map tiles. */
export function MarkerDiagram({
  markers,
  focusedMarkerId,
  onMarkerPress,
  ...diagramProps
}: MarkerMapProps & DiagramProps): ReactElement {
  return (
    <DiagramFrame region={fitMarkerRegion(markers, focusedMarkerId)} {...diagramProps}>
      {(projection, { width, height }) =>
        markers.map((marker) => {
          const point = projection.project(marker);
          // A marker outside the frame is clipped, but a screen reader would still focus it.
          const isInFrame = Math.abs(point.x) <= width / 2 && Math.abs(point.y) <= height / 2;
          return isInFrame ? (
            <DiagramItem key={marker.id} point={point}>
              <Pressable className="active:opacity-70" onPress={() => onMarkerPress(marker.id)}>
                {marker.view}
              </Pressable>
            </DiagramItem>
          ) : null;
        })
      }
    </DiagramFrame>
  );
}
