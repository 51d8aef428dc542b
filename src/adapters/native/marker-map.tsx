import type { ReactElement } from 'react';
import { Marker } from 'react-native-maps';

import type { MarkerMapProps } from '@/adapters/map';
import { BaseMap, CENTRE_ANCHOR, toLatLng } from '@/adapters/native/base-map';
import { fitMarkerRegion } from '@/lib/map-region';

export function MarkerMap({
  markers,
  focusedMarkerId,
  onMarkerPress,
  ...mapProps
}: MarkerMapProps): ReactElement {
  return (
    <BaseMap
      region={fitMarkerRegion(markers, focusedMarkerId)}
      subjectKey={focusedMarkerId ?? 'all'}
      {...mapProps}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          anchor={CENTRE_ANCHOR}
          zIndex={marker.id === focusedMarkerId ? 1 : 0}
          onPress={() => onMarkerPress(marker.id)}
        >
          {marker.view}
        </Marker>
      ))}
    </BaseMap>
  );
}
