import type { ReactElement } from 'react';
import { Circle, type LatLng, Marker } from 'react-native-maps';

import type { ZoneMapProps } from '@/adapters/map';
import { BaseMap, CENTRE_ANCHOR, toLatLng } from '@/adapters/native/base-map';
import { PositionDot } from '@/components/map/position-dot';
import { SitePin } from '@/components/map/site-pin';
import { useMapColors } from '@/hooks/map/use-map-colors';
import { useZoneRegion } from '@/hooks/map/use-zone-region';

export function ZoneMap(props: ZoneMapProps): ReactElement {
  const { centre, radiusM, fix, insets, onCentreChange, accessibilityLabel } = props;
  const { region, moveCentre } = useZoneRegion(props);
  const colors = useMapColors();
  const isEditable = onCentreChange !== undefined;

  function handleMove({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    moveCentre({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  }

  return (
    <BaseMap
      region={region}
      // Neither a new fix nor a move of the pin takes the camera back from the user.
      subjectKey={JSON.stringify(isEditable ? region : [centre?.lat, centre?.lon, Boolean(fix)])}
      insets={insets}
      accessibilityLabel={accessibilityLabel}
      // Dragging a marker needs a long press, so a tap moves the centre too.
      onPress={isEditable ? handleMove : undefined}
    >
      {centre && (
        <>
          <Circle
            center={toLatLng(centre)}
            radius={radiusM}
            fillColor={colors.zoneFill}
            strokeColor={colors.zone}
            strokeWidth={2}
          />
          <Marker
            coordinate={toLatLng(centre)}
            anchor={CENTRE_ANCHOR}
            draggable={isEditable}
            onDragEnd={handleMove}
          >
            <SitePin />
          </Marker>
        </>
      )}
      {fix && (
        <Marker coordinate={toLatLng(fix)} anchor={CENTRE_ANCHOR} zIndex={1}>
          <PositionDot />
        </Marker>
      )}
    </BaseMap>
  );
}
