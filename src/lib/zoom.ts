export const MIN_SCALE = 1;
export const MAX_SCALE = 6;

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, followed by a translation of `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

/** Moves the content by `offset`, as far as it still covers `viewport`. */
export function panZoom(zoom: Zoom, offset: Point, viewport: Size): Zoom {
  'worklet';
  const maxX = (viewport.width * (zoom.scale - 1)) / 2;
  const maxY = (viewport.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: Math.min(Math.max(zoom.x + offset.x, -maxX), maxX),
    y: Math.min(Math.max(zoom.y + offset.y, -maxY), maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the content under the viewport point `focus` still. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, MIN_SCALE), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.x + viewport.width / 2 - focus.x) * growth,
    y: (zoom.y + viewport.height / 2 - focus.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, offset, viewport);
}
