import type { AddressSuggestion, SiteListItem, SitePage, SiteRead } from '@/api/generated';

import { buildPage } from './page';

const SITE_FIELDS = {
  id: 'site-1',
  orgId: 'organisation-1',
  name: 'Riverside Depot',
  address: '12 Wharf Road',
  lat: 40.4168,
  lon: -3.7038,
  radiusM: 100,
  wifiNames: [],
  networkIps: [],
  archived: false,
};

export function buildSite(overrides: Partial<SiteRead> = {}): SiteRead {
  return { ...SITE_FIELDS, memberIds: [], ...overrides };
}

export function buildSiteListItem(overrides: Partial<SiteListItem> = {}): SiteListItem {
  return { ...SITE_FIELDS, memberCount: 3, ...overrides };
}

export function buildSitePage(items: SiteListItem[], overrides: Partial<SitePage> = {}): SitePage {
  return { ...buildPage(items), activeCount: items.length, archivedCount: 0, ...overrides };
}

export function buildSuggestion(overrides: Partial<AddressSuggestion> = {}): AddressSuggestion {
  return {
    kind: 'address',
    label: 'Calle Mayor 1, 28013 Madrid',
    lat: 40.4166,
    lon: -3.7047,
    credit: '© OpenStreetMap contributors',
    isPartial: false,
    ...overrides,
  };
}
