import { Weekday } from 'expo-localization';

import { getRegionalDefaults } from '@/lib/auth/regional-defaults';

const locale = { regionCode: 'ES', currencyCode: 'EUR' };
const calendar = { timeZone: 'Europe/Madrid', firstWeekday: Weekday.MONDAY };

test.each([
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [Weekday.SUNDAY, 7],
  [null, 1],
])('the phone’s first weekday %p becomes weekStart %p', (firstWeekday, expectedWeekStart) => {
  const { weekStart } = getRegionalDefaults(locale, { ...calendar, firstWeekday });

  expect(weekStart).toBe(expectedWeekStart);
});

test('a region that is not a country sets neither country nor currency', () => {
  const defaults = getRegionalDefaults({ regionCode: '419', currencyCode: 'XXX' }, calendar);

  expect(defaults).toMatchObject({ country: null, currency: null });
});
