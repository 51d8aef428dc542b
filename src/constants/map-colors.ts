const OVERLAY_COLORS = {
  markerBorder: '#FFFFFF',
  positionHalo: 'rgba(37, 99, 235, 0.2)',
  zoneFill: 'rgba(219, 238, 105, 0.33)',
};

/** The colours that maps need beyond the palette. */
export const MAP_COLORS = {
  light: { ...OVERLAY_COLORS, ground: '#E9EBEF', grid: '#C9CCD4' },
  dark: { ...OVERLAY_COLORS, ground: '#121215', grid: '#34343A' },
};
