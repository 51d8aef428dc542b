import { getPresetRanges, setRangeEnd } from '@/lib/exports/date-ranges';

test('weeks begin on the week start day of the organisation', () => {
  const { thisWeek, lastWeek } = getPresetRanges('2027-03-10', 7);

  expect(thisWeek).toEqual({ from: '2027-03-07', to: '2027-03-13' });
  expect(lastWeek).toEqual({ from: '2027-02-28', to: '2027-03-06' });
});

test.each([
  ['2027-01-31', '2027-01-31'],
  ['2027-02-01', '2027-02-28'],
  ['2028-02-10', '2028-02-29'],
])('on %s this month ends on %s', (today, expectedLastDate) => {
  expect(getPresetRanges(today, 1).thisMonth.to).toBe(expectedLastDate);
});

test('in January last month is December of the year before', () => {
  expect(getPresetRanges('2027-01-07', 1).lastMonth).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

test('a first day after the last day moves the last day too', () => {
  const range = setRangeEnd({ from: '2027-03-01', to: '2027-03-31' }, 'from', '2027-04-05');

  expect(range).toEqual({ from: '2027-04-05', to: '2027-04-05' });
});
