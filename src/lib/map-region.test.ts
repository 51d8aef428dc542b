import { computeDistanceM } from '@/lib/geo';
import {
  applyGroundOffset,
  computeGroundOffset,
  fitMarkerRegion,
  fitRegion,
} from '@/lib/map-region';

const BERLIN = { id: 'berlin', lat: 52.52, lon: 13.405 };
const POTSDAM = { id: 'potsdam', lat: 52.4, lon: 13.065 };

test('a ground offset agrees with the haversine distance', () => {
  const target = applyGroundOffset(BERLIN, { eastM: 300, northM: 400 });

  expect(computeDistanceM(BERLIN, target)).toBeCloseTo(500, 0);
});

test('an offset across the antimeridian takes the short way', () => {
  const offset = computeGroundOffset({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 });

  expect(offset.eastM).toBeCloseTo(222, 0);
});

test('a position inside the circle does not change the region', () => {
  const position = applyGroundOffset(BERLIN, { eastM: 40, northM: 0 });

  expect(fitRegion(BERLIN, 100, [position])).toEqual(fitRegion(BERLIN, 100, []));
});

test('the region is centred between the far edge of the circle and a position outside it', () => {
  const position = applyGroundOffset(BERLIN, { eastM: 500, northM: 0 });

  const region = fitRegion(BERLIN, 100, [position]);

  expect(computeGroundOffset(BERLIN, region).eastM).toBeCloseTo(200);
});

test('without a focus, the region lies between the markers', () => {
  expect(fitMarkerRegion([BERLIN, POTSDAM])?.lat).toBeCloseTo(52.46);
});

test('a focused marker is the centre of the region', () => {
  expect(fitMarkerRegion([BERLIN, POTSDAM], 'potsdam')).toMatchObject({ lat: 52.4, lon: 13.065 });
});

test('no markers have no region', () => {
  expect(fitMarkerRegion([])).toBeNull();
});
