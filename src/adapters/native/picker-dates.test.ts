import { fromPickerDate, toPickerDates } from '@/adapters/native/picker-dates';

const PROPS = { title: 'Start', onConfirm: jest.fn(), onCancel: jest.fn() };

test.each([
  ['date', '2027-03-08'],
  ['time', '02:30'],
] as const)('the %s %s survives a round trip', (mode, value) => {
  const { value: date } = toPickerDates({ ...PROPS, mode, value });

  expect(fromPickerDate(mode, date)).toBe(value);
});

test.each([
  [{ minimumDate: '2027-03-10' }, '2027-03-10'],
  [{ maximumDate: '2027-03-05' }, '2027-03-05'],
])('8 March with %j starts at %s', (limits, expectedDate) => {
  const { value } = toPickerDates({ ...PROPS, ...limits, mode: 'date', value: '2027-03-08' });

  expect(fromPickerDate('date', value)).toBe(expectedDate);
});
