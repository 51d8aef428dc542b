import { Weekday } from 'expo-localization';

import { getRegionalDefaults } from '@/lib/auth/regional-defaults';

test.each([
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [Weekday.SUNDAY, 7],
  [null, 1],
])('the phone’s first weekday %p becomes weekStart %p', (firstWeekday, expectedWeekStart) => {
  const { weekStart } = getRegionalDefaults({ timeZone: 'Europe/Madrid', firstWeekday });

  expect(weekStart).toBe(expectedWeekStart);
});
