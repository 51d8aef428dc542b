import { suggestWindow } from '@/lib/requests/offsite-form';

test.each([
  ['09:41', '09:00', '17:00'],
  ['00:00', '00:00', '17:00'],
  ['16:59', '16:00', '18:00'],
  ['22:10', '22:00', '23:59'],
  ['23:59', '23:00', '23:59'],
])('a punch at %s suggests the window from %s to %s', (punchTime, fromTime, toTime) => {
  expect(suggestWindow(punchTime)).toEqual({ fromTime, toTime });
});
