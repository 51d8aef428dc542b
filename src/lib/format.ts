import type { TFunction } from 'i18next';

import { isolateText } from '@/lib/bidi';
import {
  type DateStyle,
  formatCalendarDate,
  getZonedDate,
  getZonedTime,
  type Instant,
} from '@/lib/date-format';
import { toLatinDigits } from '@/lib/digits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/durations';
import { preventWrap } from '@/lib/line-breaks';

/** Formatters for one language and one time zone. A `date` parameter is `YYYY-MM-DD`. */
export interface Format {
  getDate: (instant: Instant) => string;
  getToday: () => string;
  /** 09:41 */
  formatTime: (instant: Instant) => string;
  formatDate: (date: string, style?: DateStyle) => string;
  /** Thu 7 Jan, 09:41 */
  formatDateTime: (instant: Instant) => string;
  /** 15–19 Feb, with the year when it is not this year. */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** `weekday` runs from 1 (Monday) to 7. */
  formatWeekday: (weekday: number, style?: 'weekdayName' | 'weekday') => string;
  /** 5 min ago */
  formatAge: (instant: Instant, nowMs: number) => string;
  /** 7 h 30 min */
  formatDuration: (totalMin: number) => string;
  /** 312 m, 5 km */
  formatDistance: (distanceM: number) => string;
  formatMoney: (amount: string, currency: string) => string;
}

// Unless isolated, "UK£" at the end of an Arabic amount is displayed as "£UK".
const TRAILING_LATIN_SYMBOL = /[A-Z]+[$£¥](?!\s?\d)/;

/** Hermes on iOS ignores the `nu-latn` of `locale` for numbers, and uses Arabic digits and separators. */
function formatNumber(value: number, locale: string, options: Intl.NumberFormatOptions): string {
  return toLatinDigits(value.toLocaleString(locale, options))
    .replace('\u066b', '.')
    .replaceAll('\u066c', ',');
}

export function createFormat(t: TFunction, locale: string, timeZone: string): Format {
  const getDate: Format['getDate'] = (instant) => getZonedDate(instant, timeZone);
  const getToday: Format['getToday'] = () => getDate(Date.now());
  const formatTime: Format['formatTime'] = (instant) => getZonedTime(instant, timeZone);
  const formatDate: Format['formatDate'] = (date, style = 'short') =>
    formatCalendarDate(date, style, locale);

  return {
    getDate,
    getToday,
    formatTime,
    formatDate,

    formatDateTime: (instant) =>
      t('common.dateTime', {
        date: preventWrap(formatDate(getDate(instant), 'weekdayShort')),
        time: formatTime(instant),
      }),

    formatDateRange: (startDate, endDate) => {
      const thisYear = getToday().slice(0, 4);
      const style =
        startDate.startsWith(thisYear) && endDate.startsWith(thisYear) ? 'short' : 'medium';
      const endText = formatDate(endDate, style);
      if (startDate === endDate) {
        return endText;
      }
      const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
      return isOneMonth
        ? `${formatDate(startDate, 'day')}–${endText}`
        : `${preventWrap(formatDate(startDate, style))} – ${preventWrap(endText)}`;
    },

    // 1 January 2024 was a Monday.
    formatWeekday: (weekday, style = 'weekdayName') => formatDate(`2024-01-0${weekday}`, style),

    formatAge: (instant, nowMs) => {
      const ageMs = nowMs - new Date(instant).getTime();
      if (ageMs < MINUTE_MS) {
        return t('common.age.now');
      }
      if (ageMs < HOUR_MS) {
        return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
      }
      if (ageMs < DAY_MS) {
        return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
      }
      const dayCount = (Date.parse(getDate(nowMs)) - Date.parse(getDate(instant))) / DAY_MS;
      return t('common.age.days', { count: Math.max(1, dayCount) });
    },

    formatDuration: (totalMin) => {
      const hours = Math.floor(totalMin / 60);
      const minutes = totalMin % 60;
      if (hours === 0) {
        return t('common.duration.minutes', { minutes });
      }
      return minutes === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
    },

    formatDistance: (distanceM) =>
      Math.round(distanceM) < 1000
        ? t('common.distance.metres', { metres: Math.round(distanceM) })
        : t('common.distance.kilometres', {
            kilometres: formatNumber(distanceM / 1000, locale, { maximumFractionDigits: 1 }),
          }),

    formatMoney: (amount, currency) =>
      formatNumber(Number(amount), locale, { style: 'currency', currency }).replace(
        TRAILING_LATIN_SYMBOL,
        isolateText,
      ),
  };
}
