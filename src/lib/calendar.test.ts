import { addCalendarDays, getWeekStartDate } from '@/lib/calendar';

test.each([
  ['2027-03-01', -1, '2027-02-28'],
  ['2026-12-31', 1, '2027-01-01'],
  ['2027-03-10', 21, '2027-03-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test.each([
  [1, '2027-03-01'],
  [6, '2027-03-06'],
  [7, '2027-03-07'],
])('a week from weekday %i that holds Sunday 7 March starts on %s', (weekStart, expected) => {
  expect(getWeekStartDate('2027-03-07', weekStart)).toBe(expected);
});
