import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapInsets } from '@/adapters/map';
import { useColors } from '@/hooks/use-colors';
import type { Coordinates } from '@/lib/geo';
import { MIN_VISIBLE_HEIGHT } from '@/lib/map-projection';
import { getDegreeLengthsM, type MapRegion } from '@/lib/map-region';

interface BaseMapProps {
  region: MapRegion | null;
  /** Identifies what the map shows. A map that the user has moved follows `region` again once this changes. */
  subjectKey: string;
  insets?: MapInsets;
  accessibilityLabel: string;
  onPress?: (event: MapPressEvent) => void;
  children: ReactNode;
}

const CAMERA_ANIMATION_MS = 300;
/** Android anchors a marker at its bottom edge by default. */
export const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function toNativeRegion(region: MapRegion): Region {
  const degreeM = getDegreeLengthsM(region.lat);
  // MapKit throws on a span that reaches past a pole or around the globe.
  return {
    ...toLatLng(region),
    latitudeDelta: Math.min(region.heightM / degreeM.lat, 2 * (90 - Math.abs(region.lat))),
    longitudeDelta: Math.min(region.widthM / degreeM.lon, 359),
  };
}

function FittedMap({
  region,
  subjectKey,
  insets,
  scheme,
  ...mapProps
}: BaseMapProps & { scheme: 'light' | 'dark' }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const pannedSubjectKeyRef = useRef<string | null>(null);
  const [isCreated, setIsCreated] = useState(false);
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  // Google Maps cannot fit a region before its layout, or when the padding leaves no room.
  const isReady = isCreated && height > 0;
  const top = insets?.top ?? 0;
  const bottom = Math.max(0, Math.min(insets?.bottom ?? 0, height - top - MIN_VISIBLE_HEIGHT));

  const showRegion = useEffectEvent(() => {
    if (!region || pannedSubjectKeyRef.current === subjectKey) return;
    pannedSubjectKeyRef.current = null;
    mapRef.current?.animateToRegion(
      toNativeRegion(region),
      isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
    );
  });
  useEffect(() => {
    if (isReady) showRegion();
  }, [isReady, subjectKey, region?.lat, region?.lon, region?.widthM, region?.heightM, top, bottom]);

  // `showsUserLocation` stays unset: it would start the map's own location reads.
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region ? toNativeRegion(region) : undefined}
      // Android's map cannot take padding before it is ready.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      userInterfaceStyle={scheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onMapReady={() => setIsCreated(true)}
      onPanDrag={() => {
        pannedSubjectKeyRef.current = subjectKey;
      }}
      {...mapProps}
    />
  );
}

export function BaseMap(props: BaseMapProps): ReactElement {
  const { scheme } = useColors();
  // Android reads `userInterfaceStyle` only when it creates the map, hence the key.
  return <FittedMap key={scheme} scheme={scheme} {...props} />;
}
