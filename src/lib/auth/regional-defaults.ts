import type { Calendar } from 'expo-localization';

import type { OrganisationCreate } from '@/api/generated';

const MONDAY = 1;
const SUNDAY = 7;

/** Derives a new organisation's first settings from the phone's calendar. */
export function getRegionalDefaults({
  timeZone,
  firstWeekday,
}: Pick<Calendar, 'timeZone' | 'firstWeekday'>): Pick<
  OrganisationCreate,
  'timeZone' | 'weekStart'
> {
  return {
    timeZone: timeZone ?? 'UTC',
    // `firstWeekday` counts from Sunday, and the API from Monday.
    weekStart: firstWeekday === null ? MONDAY : firstWeekday - 1 || SUNDAY,
  };
}
