import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createOwnNameSchema(t: TFunction): z.ZodString {
  return z.string().trim().min(1, t('auth.yourNameRequired'));
}

export function createOrganisationNameSchema(t: TFunction): z.ZodString {
  return z.string().trim().min(1, t('auth.organisation.nameRequired'));
}
