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
      {(projection) =>
        markers.map((marker) => (
          <DiagramItem key={marker.id} point={projection.project(marker)}>
            <Pressable className="active:opacity-70" onPress={() => onMarkerPress(marker.id)}>
              {marker.view}
            </Pressable>
          </DiagramItem>
        ))
      }
    </DiagramFrame>
  );
}
