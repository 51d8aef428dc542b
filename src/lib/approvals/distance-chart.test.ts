import { buildRecentPunch } from '@test/builders/approval';

import { computeDotHeights, ZONE_HEIGHT } from '@/lib/approvals/distance-chart';

test('a punch at the edge of its zone lies in the band', () => {
  expect(computeDotHeights([buildRecentPunch(100)])[0]).toBeLessThan(ZONE_HEIGHT);
});

test('a punch just outside its zone stays above the band beside a very distant one', () => {
  const [nearHeight] = computeDotHeights([buildRecentPunch(101), buildRecentPunch(90_000)]);

  expect(nearHeight).toBeGreaterThan(ZONE_HEIGHT);
});

test('punches in zones of different sizes are scaled by their own radius', () => {
  const [smallZoneHeight, largeZoneHeight] = computeDotHeights([
    buildRecentPunch(40, { radiusM: 100 }),
    buildRecentPunch(400, { radiusM: 1000 }),
  ]);

  expect(smallZoneHeight).toBe(largeZoneHeight);
});
