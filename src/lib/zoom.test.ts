import { MAX_SCALE, panZoom, scaleZoom } from '@/lib/zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 200, y: 400 };
const FITTED = { scale: 1, x: 0, y: 0 };

test('zooming keeps the point under the fingers still', () => {
  expect(scaleZoom(FITTED, 2, { x: 300, y: 100 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 300 });
});

test('the scale stops at its maximum', () => {
  expect(scaleZoom(FITTED, 100, CENTRE, VIEWPORT).scale).toBe(MAX_SCALE);
});

test('zooming all the way out centres the content', () => {
  expect(scaleZoom({ scale: 3, x: 150, y: 90 }, 0, CENTRE, VIEWPORT)).toEqual(FITTED);
});

test('panning stops at the edges of the content', () => {
  const zoom = panZoom({ ...FITTED, scale: 2 }, { x: 999, y: -999 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -400 });
});
