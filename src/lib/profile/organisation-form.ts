import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { OrganisationRead, OrganisationUpdate } from '@/api/generated';
import { parseAmount } from '@/lib/amounts';
import { createOrganisationNameSchema } from '@/lib/auth/name-schemas';

const MINUTES_PER_WEEK = 7 * 24 * 60;

export type OrganisationFormValues = Pick<
  OrganisationRead,
  'name' | 'country' | 'currency' | 'workingDays' | 'holidays'
> & { overtimeHours: string };

export type OrganisationFormControl = Control<OrganisationFormValues, unknown, OrganisationUpdate>;

export function toOrganisationFormValues(organisation: OrganisationRead): OrganisationFormValues {
  const { name, country, currency, workingDays, holidays, weeklyOvertimeMin } = organisation;
  // Two decimals of an hour convert back to the same whole minute.
  const overtimeHours =
    weeklyOvertimeMin === null ? '' : String(Number((weeklyOvertimeMin / 60).toFixed(2)));
  return { name, country, currency, workingDays, holidays, overtimeHours };
}

/** Returns null for empty `text`, and NaN for text that is not a number. */
function parseOvertimeMinutes(text: string): number | null {
  return text.trim() === '' ? null : Math.round(Number(parseAmount(text) ?? NaN) * 60);
}

function isValidOvertime(text: string): boolean {
  const overtimeMin = parseOvertimeMinutes(text);
  return overtimeMin === null || (overtimeMin >= 1 && overtimeMin <= MINUTES_PER_WEEK);
}

export function createOrganisationFormSchema(
  t: TFunction,
): z.ZodType<OrganisationUpdate, OrganisationFormValues> {
  return z
    .object({
      name: createOrganisationNameSchema(t),
      country: z.string().nullable(),
      currency: z.string().nullable(),
      workingDays: z.array(z.number()).min(1, t('profile.organisation.workingDaysRequired')),
      holidays: z.array(z.string()),
      overtimeHours: z.string().refine(isValidOvertime, t('profile.organisation.overtimeInvalid')),
    })
    .transform(({ overtimeHours, ...values }) => ({
      ...values,
      weeklyOvertimeMin: parseOvertimeMinutes(overtimeHours),
    }));
}
