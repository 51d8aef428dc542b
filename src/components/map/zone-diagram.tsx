import type { ReactElement } from 'react';

import type { ZoneMapProps } from '@/adapters/map';
import { DiagramFrame, type DiagramProps } from '@/components/map/diagram-frame';
import { DiagramItem } from '@/components/map/diagram-item';
import { PositionDot } from '@/components/map/position-dot';
import { ZoneLayer } from '@/components/map/zone-layer';
import { useZoneRegion } from '@/hooks/map/use-zone-region';

/** Draws a zone and a fix to scale without map tiles. */
export function ZoneDiagram(props: ZoneMapProps & DiagramProps): ReactElement {
  const { centre, radiusM, fix, onCentreChange, ...diagramProps } = props;
  const { region, moveCentre } = useZoneRegion(props);

  return (
    <DiagramFrame region={region} {...diagramProps}>
      {(projection, layout) => (
        <>
          {centre && (
            <ZoneLayer
              layout={layout}
              centre={projection.project(centre)}
              radius={radiusM / projection.metresPerPoint}
              isEditable={onCentreChange !== undefined}
              onMove={(point) => moveCentre(projection.unproject(point))}
            />
          )}
          {fix && (
            <DiagramItem point={projection.project(fix)}>
              <PositionDot />
            </DiagramItem>
          )}
        </>
      )}
    </DiagramFrame>
  );
}
