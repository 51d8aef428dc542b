import type { ComponentType, ReactElement } from 'react';

import type { DeviceFix } from '@/adapters/location';
import type { Coordinates } from '@/lib/geo';

/** The height, in points, that other views cover at the top and bottom of a map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface ZoneMapProps {
  /** Null while a new site has no centre. */
  centre: Coordinates | null;
  radiusM: number;
  fix?: DeviceFix | null;
  insets?: MapInsets;
  /** Makes the centre editable, by dragging its pin or tapping the map. */
  onCentreChange?: (centre: Coordinates) => void;
  accessibilityLabel: string;
}

export interface MapMarker extends Coordinates {
  id: string;
  view: ReactElement;
}

export interface MarkerMapProps {
  markers: MapMarker[];
  /** The marker to centre on. Without one, the map fits all markers. */
  focusedMarkerId?: string | null;
  insets?: MapInsets;
  onMarkerPress: (id: string) => void;
  accessibilityLabel: string;
}

/** Both maps fill their parent and never read the device's location. */
export interface MapAdapter {
  ZoneMap: ComponentType<ZoneMapProps>;
  MarkerMap: ComponentType<MarkerMapProps>;
}
