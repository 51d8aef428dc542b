const SHARED_MAP_COLORS = {
  markerBorder: '#FFFFFF',
  pin: '#18181B',
  pinGlyph: '#DBEE69',
  position: '#2563EB',
  positionHalo: 'rgba(37, 99, 235, 0.2)',
  zoneFill: 'rgba(219, 238, 105, 0.33)',
};

/** Literal colours, because native map overlays cannot read the theme's variables. */
export const MAP_COLORS = {
  light: { ...SHARED_MAP_COLORS, ground: '#E9EBEF', grid: '#C9CCD4', zoneStroke: '#76900F' },
  dark: { ...SHARED_MAP_COLORS, ground: '#121215', grid: '#34343A', zoneStroke: '#DBEE69' },
};

export type MapColors = (typeof MAP_COLORS)['light'];
