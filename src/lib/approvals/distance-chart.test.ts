import { buildRecentPunch } from '@test/builders/approval';

import { computeDotHeights, findLabelledPunch, ZONE_HEIGHT } from '@/lib/approvals/distance-chart';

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

test('the punch under review is labelled', () => {
  const punches = [buildRecentPunch(900), buildRecentPunch(400, { id: 'punch-1' })];

  expect(findLabelledPunch(punches, 'punch-1')?.distanceM).toBe(400);
});

test('beside a request, the farthest punch outside its zone is labelled', () => {
  const punches = [buildRecentPunch(400), buildRecentPunch(900), buildRecentPunch(40)];

  expect(findLabelledPunch(punches, 'leave-1')?.distanceM).toBe(900);
});
