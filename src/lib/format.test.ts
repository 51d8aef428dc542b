import { createFormat } from '@/lib/format';
import { i18n } from '@/locales/i18n';

function createEnglishFormat(timeZone = 'Europe/Madrid') {
  return createFormat(i18n.getFixedT('en'), 'en-GB', timeZone);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('a time is shown in the time zone of the organisation', () => {
  expect(createEnglishFormat('Asia/Kolkata').formatTime('2027-03-08T03:30:00Z')).toBe('09:00');
});

test('midnight is hour 00', () => {
  expect(createEnglishFormat('UTC').formatTime('2027-03-08T00:05:00Z')).toBe('00:05');
});

test('a calendar date does not move with the time zone', () => {
  expect(createEnglishFormat('America/Los_Angeles').formatDate('2027-03-08')).toBe('8 Mar');
});

test.each([
  ['2027-02-15', '2027-02-15', '15 Feb'],
  ['2027-02-15', '2027-02-19', '15–19 Feb'],
  ['2027-02-26', '2027-03-02', '26\u00a0Feb – 2\u00a0Mar'],
  ['2026-12-30', '2027-01-02', '30\u00a0Dec\u00a02026 – 2\u00a0Jan\u00a02027'],
])('the range %s to %s reads %s', (startDate, endDate, expected) => {
  expect(createEnglishFormat().formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  [0, '0\u00a0min'],
  [480, '8\u00a0h'],
  [450, '7\u00a0h 30\u00a0min'],
])('%i minutes read %s', (totalMin, expected) => {
  expect(createEnglishFormat().formatDuration(totalMin)).toBe(expected);
});

test.each([
  [999.4, '999\u00a0m'],
  [999.5, '1\u00a0km'],
  [1540, '1.5\u00a0km'],
])('%d metres read %s', (distanceM, expected) => {
  expect(createEnglishFormat().formatDistance(distanceM)).toBe(expected);
});

test('an age in days counts calendar days', () => {
  expect(createEnglishFormat().formatAge('2027-01-05T20:00:00Z', Date.now())).toBe('2 days ago');
});

test('Arabic uses its dual form without Intl.PluralRules', () => {
  const format = createFormat(i18n.getFixedT('ar'), 'ar', 'UTC');

  expect(format.formatAge('2027-01-07T06:00:00Z', Date.now())).toBe('قبل ساعتين');
});

test("an Arabic amount has Latin digits when the engine ignores the locale's numbering system", () => {
  const format = createFormat(i18n.getFixedT('ar'), 'ar-u-nu-arab', 'UTC');

  expect(format.formatMoney('1234.50', 'EUR')).toContain('1,234.50');
});

test('a currency symbol with Latin letters keeps its order in Arabic', () => {
  const format = createFormat(i18n.getFixedT('ar'), 'ar', 'UTC');

  expect(format.formatMoney('31.00', 'GBP')).toContain('\u2068UK£\u2069');
});
