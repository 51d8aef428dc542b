import { screen } from '@testing-library/react-native';

import type { SiteRead } from '@/api/generated';

import { buildPage } from './builders/page';
import { buildSite, buildSuggestion } from './builders/sites';
import type { FakeApi } from './fake-api';
import { pressButton } from './interactions';
import { type RenderOptions, renderScreen } from './render';

/** Opens the form of `site`, or of a new site for null. */
export async function renderSiteForm(site: SiteRead | null, options: RenderOptions = {}) {
  const routes = {
    'GET /addresses': buildPage([buildSuggestion()]),
    'GET /sites/{id}': site,
    'PATCH /sites/{id}': site,
    'POST /sites': buildSite(),
    ...options.routes,
  };
  const phone = await renderScreen(
    'SiteForm',
    { siteId: site?.id },
    { role: 'manager', ...options, routes },
  );
  await screen.findByLabelText('Name');
  return phone;
}

/** Saves an existing site, and returns the fields that were sent. */
export async function saveChanges(api: FakeApi) {
  await pressButton('Save site');
  return api.getRequests('PATCH /sites/{id}').at(-1)?.body;
}
