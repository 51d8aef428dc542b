import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { SiteCreate, SiteRead, SiteUpdate } from '@/api/generated';
import type { Coordinates } from '@/lib/geo';

export const MAX_WIFI_NAME_LENGTH = 32;
export const MAX_NETWORK_COUNT = 20;
const MAX_ADDRESS_LENGTH = 300;
const DEFAULT_RADIUS_M = 100;

export interface SiteFormValues {
  name: string;
  address: string;
  /** False from an edit of `address` until the manager picks a suggestion or keeps the pin. */
  isAddressConfirmed: boolean;
  /** Where the address put the pin, before any adjustment. */
  addressCentre: Coordinates | null;
  centre: Coordinates | null;
  radiusM: number;
  wifiNames: string[];
  networkIps: string[];
  memberIds: string[];
}

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() }).nullable();

export function createSiteFormSchema(t: TFunction): z.ZodType<SiteCreate, SiteFormValues> {
  function findAddressError(values: SiteFormValues): string | null {
    if (values.address === '') {
      return t('sites.address.required');
    }
    if (values.centre === null) {
      return t('sites.address.centreRequired');
    }
    if (!values.isAddressConfirmed) {
      return t('sites.address.unconfirmed');
    }
    return values.address.length > MAX_ADDRESS_LENGTH ? t('sites.address.tooLong') : null;
  }

  return z
    .object({
      name: z.string().trim().min(1, t('sites.form.nameRequired')),
      address: z.string().trim(),
      isAddressConfirmed: z.boolean(),
      addressCentre: coordinatesSchema,
      centre: coordinatesSchema,
      radiusM: z.number(),
      wifiNames: z.array(z.string()),
      networkIps: z.array(z.string()),
      memberIds: z.array(z.string()),
    })
    .superRefine((values, context) => {
      const message = findAddressError(values);
      if (message) {
        context.addIssue({ code: 'custom', path: ['address'], message });
      }
    })
    .transform(({ name, address, centre, radiusM, wifiNames, networkIps, memberIds }) =>
      centre ? { name, address, ...centre, radiusM, wifiNames, networkIps, memberIds } : z.NEVER,
    );
}

export function getSiteFormValues(
  site: SiteRead | undefined,
  defaultMemberIds: string[] = [],
): SiteFormValues {
  const centre = site ? { lat: site.lat, lon: site.lon } : null;
  return {
    name: site?.name ?? '',
    address: site?.address ?? '',
    isAddressConfirmed: true,
    addressCentre: centre,
    centre,
    radiusM: site?.radiusM ?? DEFAULT_RADIUS_M,
    wifiNames: site?.wifiNames ?? [],
    networkIps: site?.networkIps ?? [],
    memberIds: site?.memberIds ?? defaultMemberIds,
  };
}

/** Returns the fields that differ from `site`, so that a save keeps another manager's edits. */
export function getSiteChanges(site: SiteRead, fields: SiteCreate): SiteUpdate {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(site[name as keyof SiteCreate]),
    ),
  );
}
