import type { Calendar, Locale } from 'expo-localization';

import type { OrganisationCreate } from '@/api/generated';

const MONDAY = 1;
const SUNDAY = 7;

/** Derives a new organisation's first settings from the phone's locale and calendar. */
export function getRegionalDefaults(
  { regionCode, currencyCode }: Pick<Locale, 'regionCode' | 'currencyCode'>,
  { timeZone, firstWeekday }: Pick<Calendar, 'timeZone' | 'firstWeekday'>,
): Omit<OrganisationCreate, 'name' | 'memberName'> {
  // A numeric region such as 419 (Latin America) is not a country and has no currency.
  const isCountry = /^[A-Z]{2}$/.test(regionCode ?? '');
  return {
    timeZone: timeZone ?? 'UTC',
    // `firstWeekday` counts from Sunday, and the API from Monday.
    weekStart: firstWeekday === null ? MONDAY : firstWeekday - 1 || SUNDAY,
    country: isCountry ? regionCode : null,
    currency: isCountry ? currencyCode : null,
  };
}
