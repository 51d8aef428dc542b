import type { TFunction } from 'i18next';

import type { MemberSiteRead } from '@/api/generated';

const MAX_NAMED_SITE_COUNT = 3;

/** Names the first few of `sites` and counts the rest. Returns undefined for an empty list. */
export function summariseSites(t: TFunction, sites: MemberSiteRead[]): string | undefined {
  if (sites.length === 0) {
    return undefined;
  }
  const names = sites
    .slice(0, MAX_NAMED_SITE_COUNT)
    .map((site) => site.name)
    .join(t('team.fields.siteSeparator'));
  const otherCount = sites.length - MAX_NAMED_SITE_COUNT;
  return otherCount > 0 ? t('team.fields.sitesAndMore', { names, otherCount }) : names;
}
