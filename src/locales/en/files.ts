export const files = {
  open: 'Open {{name}}',
  openFailed: 'Couldn’t open the file. Check your connection and try again.',
  loadFailedHint: 'Check your connection and try again.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
} as const;
