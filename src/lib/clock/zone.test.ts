import cases from '@test/cases/zone.json';

import { getZoneStatus } from '@/lib/clock/zone';

test.each(cases)('$name', ({ distanceM, accuracyM, radiusM, expected }) => {
  expect(getZoneStatus(distanceM, accuracyM, radiusM)).toBe(expected);
});
