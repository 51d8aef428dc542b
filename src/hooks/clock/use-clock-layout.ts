import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';

import type { MapInsets } from '@/adapters/map';

/** In less height, the site's pin would hide its zone. */
const MIN_MAP_HEIGHT = 120;
const MAP_ACTION_HEIGHT = 52;
const PANEL_GAP = 12;

type MeasuredView = 'screen' | 'header' | 'status' | 'controls';

export interface ClockLayout {
  /** False when the panel leaves too little height for a useful map, and covers it instead. */
  isMapVisible: boolean;
  mapInsets: MapInsets;
  /** The height at the bottom that holds the controls, and the whole panel if there is room above it. */
  reservedHeight: number;
  createLayoutHandler: (view: MeasuredView) => ViewProps['onLayout'];
}

/** No measured height may depend on `isMapVisible`, or the layout would oscillate. */
export function useClockLayout(mapActionCount: number): ClockLayout {
  const { height: windowHeight } = useWindowDimensions();
  const [heights, setHeights] = useState({
    screen: windowHeight,
    header: 0,
    status: 0,
    controls: 0,
  });
  const controlsHeight = heights.controls + useBottomTabBarHeight();
  const bottomInset = mapActionCount * MAP_ACTION_HEIGHT + heights.status + controlsHeight;
  const isMapVisible = heights.screen - heights.header - bottomInset >= MIN_MAP_HEIGHT;
  return {
    isMapVisible,
    // Without a bottom inset, the zone is centred behind the panel.
    mapInsets: { top: heights.header, bottom: isMapVisible ? bottomInset : 0 },
    reservedHeight: isMapVisible ? bottomInset + PANEL_GAP : controlsHeight,
    createLayoutHandler: (view) => (event) => {
      const { height } = event.nativeEvent.layout;
      setHeights((previousHeights) => ({ ...previousHeights, [view]: height }));
    },
  };
}
