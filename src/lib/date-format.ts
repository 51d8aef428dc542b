import { TIME_ZONE_FALLBACKS } from '@/lib/time-zone-fallbacks';

/** An RFC 3339 string or epoch milliseconds. */
export type Instant = string | number;

const DATE_STYLES = {
  /** 7 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 7 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thursday 7 January */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 7 Jan */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday */
  weekdayName: { weekday: 'long' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
  /** 7 */
  day: { day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Falls back to the phone's own zone last: an unknown name must not crash the Clock screen. */
function createDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch (error) {
    if (options.timeZone === undefined) {
      throw error;
    }
    return createDateTimeFormat(locale, {
      ...options,
      timeZone: TIME_ZONE_FALLBACKS[options.timeZone],
    });
  }
}

// Constructing a DateTimeFormat costs far more than using one, and lists format on every row.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const format = dateTimeFormats.get(cacheKey) ?? createDateTimeFormat(locale, options);
  dateTimeFormats.set(cacheKey, format);
  return format;
}

/** Formats a `YYYY-MM-DD` date. The result does not depend on the phone's time zone. */
export function formatCalendarDate(date: string, style: DateStyle, locale: string): string {
  const format = getDateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  return format.format(new Date(`${date}T00:00:00Z`));
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getZonedDate(instant: Instant, timeZone: string): string {
  const format = getDateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  });
  return format.format(new Date(instant)).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** Returns the `HH:MM` time of `instant` in `timeZone`. */
export function getZonedTime(instant: Instant, timeZone: string): string {
  const format = getDateTimeFormat('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  return format.format(new Date(instant));
}
