import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { invalidateMembersAndSites } from '@/hooks/team/invalidate-members-and-sites';
import { RADIUS_STEPS_M } from '@/lib/sites/radius-steps';
import { buildMember } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { buildSite } from '@test/builders/sites';
import { type ApiRequest, buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime } from '@test/render';
import { renderSiteForm, saveChanges } from '@test/site-form';

function enterName(name: string) {
  return userEvent.paste(screen.getByLabelText('Name'), name);
}

test('a new site is created at the picked address', async () => {
  const { api } = await renderSiteForm(null);

  await enterName('North Clinic');
  await userEvent.paste(screen.getByLabelText('Address'), 'mayor 1');
  await pressButton('Calle Mayor 1, 28013 Madrid');
  await pressButton('Save site');

  expect(api.getRequests('POST /sites')[0]?.body).toEqual({
    name: 'North Clinic',
    address: 'Calle Mayor 1, 28013 Madrid',
    lat: 40.4166,
    lon: -3.7047,
    radiusM: 100,
    wifiNames: [],
    networkIps: [],
    memberIds: [],
  });
});

test('an empty form shows both missing fields', async () => {
  await renderSiteForm(null);

  await pressButton('Save site');

  expect(screen.getByText('Give the site a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the site’s address.')).toBeOnTheScreen();
});

test('a successful save closes the form', async () => {
  const { navigation } = await renderSiteForm(buildSite());
  await enterName('Harbour Gate');

  await pressButton('Save site');

  expect(await screen.findByText('Site saved')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.name).not.toBe('SiteForm');
});

test('a failed save keeps what was typed', async () => {
  await renderSiteForm(buildSite(), { routes: { 'PATCH /sites/{id}': failConnection } });
  await enterName('Harbour Gate');

  await pressButton('Save site');

  expect(await screen.findByText(/Can’t reach Shiftmark/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbour Gate');
});

test('a refused list shows the message under its row', async () => {
  const refusal = buildApiError(422, 'invalid_input', 'Check what you entered.', {
    wifiNames: 'A Wi-Fi name has 1 to 32 characters.',
  });
  await renderSiteForm(buildSite(), { routes: { 'PATCH /sites/{id}': refusal } });

  await pressButton('Save site');

  expect(await screen.findByText('A Wi-Fi name has 1 to 32 characters.')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await renderSiteForm(buildSite());
  await enterName('Harbour Gate');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an unedited form follows a newer copy of the site', async () => {
  const { api } = await renderSiteForm(buildSite());
  api.setRoutes({ 'GET /sites/{id}': buildSite({ radiusM: 300 }) });

  await act(invalidateMembersAndSites);

  expect(await screen.findByText('300 m', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a save does not undo what another manager changed meanwhile', async () => {
  const { api } = await renderSiteForm(buildSite());
  await enterName('Harbour Gate');
  api.setRoutes({ 'GET /sites/{id}': buildSite({ radiusM: 300 }) });

  await act(invalidateMembersAndSites);
  await advanceTime(0);

  expect(await saveChanges(api)).toEqual({ name: 'Harbour Gate' });
});

test.each([
  [0, 25],
  [RADIUS_STEPS_M.length - 1, 2000],
])('slider step %i sets a radius of %i m', async (stepIndex, radiusM) => {
  const { api } = await renderSiteForm(buildSite());

  await fireEvent(screen.getByLabelText('Zone radius'), 'valueChange', stepIndex);

  expect(await saveChanges(api)).toEqual({ radiusM });
});

test('picking a searched worker keeps the workers who are not listed', async () => {
  const amira = buildMember({ id: 'member-7', name: 'Amira Haddad' });
  const { api } = await renderSiteForm(buildSite({ memberIds: ['member-2'] }), {
    routes: {
      'GET /members': ({ query }: ApiRequest) => buildPage(query.query === 'ami' ? [amira] : []),
    },
  });

  await pressButton(/^Workers/);
  await userEvent.paste(screen.getByLabelText('Search people'), 'ami');
  await userEvent.press(await screen.findByRole('checkbox', { name: /Amira Haddad/ }));
  await pressButton('Done');

  expect(await saveChanges(api)).toEqual({ memberIds: ['member-2', 'member-7'] });
});

test('a site is archived after a confirmation', async () => {
  const { api } = await renderSiteForm(buildSite());

  await pressButton('Archive');
  await pressButton('Archive site');

  expect(api.getRequests('PATCH /sites/{id}').map(({ body }) => body)).toEqual([
    { archived: true },
  ]);
});

test('an archived site can be restored', async () => {
  const { api } = await renderSiteForm(buildSite({ archived: true }));

  await pressButton('Restore site');

  expect(api.getRequests('PATCH /sites/{id}')[0]?.body).toEqual({ archived: false });
});
