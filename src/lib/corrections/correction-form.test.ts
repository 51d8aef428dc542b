import { createFormValues, createLocalSpan, parseMinutes } from '@/lib/corrections/correction-form';

test.each([
  ['17:00', false, '2027-03-01T17:00'],
  ['06:00', false, '2027-03-02T06:00'],
  ['09:00', false, '2027-03-02T09:00'],
  ['09:15', true, '2027-03-02T09:15'],
])('a shift from 09:00 to %s with endsNextDay %s ends at %s', (endTime, endsNextDay, expected) => {
  const span = createLocalSpan({ date: '2027-03-01', startTime: '09:00', endTime, endsNextDay });

  expect(span.localEndAt).toBe(expected);
});

test('a shift that starts and ends in one minute opens with no end time', () => {
  const times = { startAt: '2027-03-01T08:00:05Z', endAt: '2027-03-01T08:00:50Z' };

  const values = createFormValues({ site: null, date: '2027-03-01', ...times }, 'Europe/Madrid');

  expect(values.endTime).toBe('');
});

test('a shift of over 24 hours keeps its length in the form', () => {
  const times = { startAt: '2027-03-01T08:00:00Z', endAt: '2027-03-02T08:15:00Z' };

  const values = createFormValues({ site: null, date: '2027-03-01', ...times }, 'Europe/Madrid');

  expect(createLocalSpan(values).localEndAt).toBe('2027-03-02T09:15');
});

test.each([
  ['', 0],
  [' 45 ', 45],
  ['٣٠', 30],
  ['7.5', null],
  ['-5', null],
])('the minutes "%s" are read as %s', (text, expected) => {
  expect(parseMinutes(text)).toBe(expected);
});
