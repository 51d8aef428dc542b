import { createProjection } from '@/lib/map-projection';
import { applyGroundOffset } from '@/lib/map-region';

const REGION = { lat: 52.52, lon: 13.405, widthM: 800, heightM: 800 };
const SIZE = { width: 400, height: 800 };
const INSETS = { top: 100, bottom: 500 };

test('north is up and east is right, to scale', () => {
  const position = applyGroundOffset(REGION, { eastM: 100, northM: 60 });

  expect(createProjection(REGION, SIZE).project(position)).toEqual({
    x: expect.closeTo(50),
    y: expect.closeTo(-30),
  });
});

test('the region is scaled to the uncovered height', () => {
  expect(createProjection(REGION, SIZE, INSETS).metresPerPoint).toBe(4);
});

test('the region is centred between the insets', () => {
  expect(createProjection(REGION, SIZE, INSETS).project(REGION)).toEqual({ x: 0, y: -200 });
});

test('unproject is the inverse of project', () => {
  const { project, unproject } = createProjection(REGION, SIZE, INSETS);

  expect(project(unproject({ x: -70, y: 25 }))).toEqual({
    x: expect.closeTo(-70),
    y: expect.closeTo(25),
  });
});
