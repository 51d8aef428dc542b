import { screen, userEvent } from '@testing-library/react-native';

import { buildSiteListItem, buildSitePage } from '@test/builders/sites';
import { buildTeamCounts } from '@test/builders/team';
import { type ApiAnswer, type ApiRequest, buildApiError } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

const DEPOT = buildSiteListItem();
const OLD_YARD = buildSiteListItem({ id: 'site-2', name: 'Old Yard', archived: true });

function renderSites(answer: ApiAnswer, counts = buildTeamCounts()) {
  return renderScreen(
    'Tabs',
    { screen: 'Manage', params: { section: 'sites' } },
    { role: 'manager', routes: { 'GET /sites': answer, 'GET /team/counts': counts } },
  );
}

test('an organisation without sites is asked to add its first', async () => {
  await renderSites(buildSitePage([]));

  expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
});

test('an organisation with only archived sites has no active sites', async () => {
  await renderSites(buildSitePage([], { archivedCount: 1 }));

  expect(await screen.findByText('No active sites')).toBeOnTheScreen();
});

test('a failed load offers Retry instead of the empty state', async () => {
  await renderSites(buildApiError(503, 'unavailable', 'Shiftmark is unavailable.'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Add your first site')).not.toBeOnTheScreen();
});

test('a site opens its form', async () => {
  const { navigation } = await renderSites(buildSitePage([DEPOT]));

  await userEvent.press(await screen.findByText('Riverside Depot'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SiteForm',
    params: { siteId: DEPOT.id },
  });
});

test('a site without workers is marked', async () => {
  await renderSites(buildSitePage([buildSiteListItem({ memberCount: 0 })]));

  expect(await screen.findByText('No workers')).toBeOnTheScreen();
});

test('a search that the server cannot match says so', async () => {
  await renderSites(({ query }: ApiRequest) =>
    buildSitePage(query.query === 'moon' ? [] : [DEPOT], { activeCount: 1 }),
  );

  await userEvent.type(await screen.findByLabelText('Search sites'), 'moon');

  expect(await screen.findByText('No matching sites')).toBeOnTheScreen();
});

test('archived sites have their own list', async () => {
  await renderSites(({ query }: ApiRequest) =>
    buildSitePage([query.archived === 'true' ? OLD_YARD : DEPOT], { archivedCount: 1 }),
  );

  await pressButton('Archived · 1');

  expect(await screen.findByText('Old Yard')).toBeOnTheScreen();
});

test('the first site starts with its creator assigned', async () => {
  await renderSites(buildSitePage([]));

  await pressButton('Add a site');

  expect(await screen.findByText('1 assigned')).toBeOnTheScreen();
});

test('a later site starts with nobody assigned', async () => {
  await renderSites(buildSitePage([DEPOT]));
  await screen.findByText('Riverside Depot');

  await pressButton('New site');

  expect(await screen.findByText('Choose who can clock in here')).toBeOnTheScreen();
});

test('the first site is followed by the first invitation', async () => {
  await renderSites(buildSitePage([DEPOT]), buildTeamCounts({ off: 1 }));

  expect(await screen.findByRole('button', { name: 'Invite your first worker' })).toBeOnTheScreen();
});
