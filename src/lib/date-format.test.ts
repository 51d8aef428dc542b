import { getZonedTime } from '@/lib/date-format';

const { DateTimeFormat } = Intl;
const INSTANT = '2027-03-01T03:30:00Z';

afterEach(() => jest.restoreAllMocks());

test('a zone that the phone knows only by its former name gives the right time', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });

  expect(getZonedTime(INSTANT, 'Asia/Kolkata')).toBe('09:00');
});

test("an unknown zone gives the phone's time", () => {
  const { timeZone } = new DateTimeFormat().resolvedOptions();

  expect(getZonedTime(INSTANT, 'Europe/Unknown')).toBe(getZonedTime(INSTANT, timeZone));
});
