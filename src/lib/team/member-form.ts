import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { MemberCreate, MemberSiteRead, Role } from '@/api/generated';

export const ROLES = ['worker', 'manager', 'admin'] as const satisfies Role[];
export const MAX_EMAIL_LENGTH = 254;
export const MAX_EMPLOYEE_NUMBER_LENGTH = 50;

export interface InvitationValues {
  email: string;
  name: string;
  employeeNumber: string;
  role: Role;
  sites: MemberSiteRead[];
}

export const EMPTY_INVITATION: InvitationValues = {
  email: '',
  name: '',
  employeeNumber: '',
  role: 'worker',
  sites: [],
};

export function parseOptionalText(text: string): string | null {
  return text.trim() || null;
}

export function createInvitationSchema(t: TFunction): z.ZodType<MemberCreate, InvitationValues> {
  return z
    .object({
      email: z
        .string()
        .trim()
        .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('team.invite.invalidEmail') })),
      name: z.string().transform(parseOptionalText),
      employeeNumber: z.string().transform(parseOptionalText),
      role: z.enum(ROLES),
      sites: z.array(z.object({ id: z.string(), name: z.string() })),
    })
    .transform(({ sites, ...invitee }) => ({ ...invitee, siteIds: sites.map((site) => site.id) }));
}

export function toggleSite(
  sites: MemberSiteRead[],
  { id, name }: MemberSiteRead,
): MemberSiteRead[] {
  const otherSites = sites.filter((site) => site.id !== id);
  return otherSites.length < sites.length ? otherSites : [...sites, { id, name }];
}
