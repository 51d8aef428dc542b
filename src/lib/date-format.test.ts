import { getZonedTime } from '@/lib/date-format';

const { DateTimeFormat } = Intl;
const INSTANT = '2027-03-01T03:30:00Z';

afterEach(() => jest.restoreAllMocks());

function rejectTimeZones(...timeZones: string[]) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (timeZones.includes(options?.timeZone ?? '')) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
}

test.each([
  ['America/Ciudad_Juarez', '20:30'],
  ['America/Nuuk', '01:30'],
  ['America/Punta_Arenas', '00:30'],
  ['Asia/Atyrau', '08:30'],
  ['Asia/Famagusta', '05:30'],
  ['Asia/Qostanay', '08:30'],
  ['Asia/Yangon', '10:00'],
  ['Europe/Kyiv', '05:30'],
  ['Europe/Saratov', '07:30'],
  ['Pacific/Kanton', '16:30'],
])('%s gives %s on a system that predates the zone', (timeZone, expected) => {
  rejectTimeZones(timeZone);

  expect(getZonedTime(INSTANT, timeZone)).toBe(expected);
});

test('a fallback that the system lacks falls back in turn', () => {
  rejectTimeZones('America/Coyhaique', 'America/Punta_Arenas');

  expect(getZonedTime(INSTANT, 'America/Coyhaique')).toBe('00:30');
});

test('Asia/Kolkata gives its time on a system that lists it as Asia/Calcutta', () => {
  rejectTimeZones('Asia/Kolkata');

  expect(getZonedTime(INSTANT, 'Asia/Kolkata')).toBe('09:00');
});

test("an unknown zone gives the phone's time", () => {
  const { timeZone } = new DateTimeFormat().resolvedOptions();

  expect(getZonedTime(INSTANT, 'Europe/Unknown')).toBe(getZonedTime(INSTANT, timeZone));
});
