import { type ReactElement, useEffect } from 'react';

import type { MapAdapter, MarkerMapProps, ZoneMapProps } from '@/adapters/map';
import { MarkerDiagram } from '@/components/map/marker-diagram';
import { ZoneDiagram } from '@/components/map/zone-diagram';

import { useActivity } from '../simulation/stores';
import { StreetPattern } from './street-pattern';

function FakeZoneMap(props: ZoneMapProps): ReactElement {
  const { centre, radiusM, onCentreChange } = props;
  const { lat, lon } = centre ?? {};
  const isEditable = onCentreChange !== undefined;

  useEffect(() => {
    if (lat === undefined || lon === undefined || isEditable) return;
    useActivity.setState({ zone: { centre: { lat, lon }, radiusM } });
  }, [lat, lon, radiusM, isEditable]);

  return <ZoneDiagram {...props} backdrop={<StreetPattern />} />;
}

function FakeMarkerMap(props: MarkerMapProps): ReactElement {
  return <MarkerDiagram {...props} backdrop={<StreetPattern />} />;
}

export const fakeMap: MapAdapter = { ZoneMap: FakeZoneMap, MarkerMap: FakeMarkerMap };
