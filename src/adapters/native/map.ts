import { Platform } from 'react-native';

import type { MapAdapter } from '@/adapters/map';
import { hasBuildFeature } from '@/adapters/native/build-features';
import { MarkerMap } from '@/adapters/native/marker-map';
import { ZoneMap } from '@/adapters/native/zone-map';
import { MarkerDiagram } from '@/components/map/marker-diagram';
import { ZoneDiagram } from '@/components/map/zone-diagram';

/** Google Maps crashes without an API key, so an Android build without one draws diagrams. */
export function createMapAdapter(): MapAdapter {
  return Platform.OS === 'ios' || hasBuildFeature('googleMaps')
    ? { ZoneMap, MarkerMap }
    : { ZoneMap: ZoneDiagram, MarkerMap: MarkerDiagram };
}
