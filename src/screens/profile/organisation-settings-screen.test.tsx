import { buildMe, buildMember, buildOrganisation } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { type ApiRoutes, buildApiError, type FakeApi } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { pickDateTime, renderScreen } from '@test/render';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { OrganisationRead } from '@/api/generated';

const COUNTRIES = buildPage([
  { code: 'PT', name: 'Portugal' },
  { code: 'ES', name: 'Spain' },
]);

function renderSettings(overrides: Partial<OrganisationRead> = {}, routes: ApiRoutes = {}) {
  const organisation = buildOrganisation(overrides);
  return renderScreen('OrganisationSettings', undefined, {
    me: buildMe({ member: buildMember({ role: 'admin' }), organisation }),
    routes: {
      'GET /countries': COUNTRIES,
      'GET /currencies': buildPage([{ code: 'EUR', name: 'Euro' }]),
      'PATCH /organisation': organisation,
      ...routes,
    },
  });
}

async function saveSettings(api: FakeApi) {
  await pressButton('Save settings');
  await screen.findByText('Settings saved');
  return api.getRequests('PATCH /organisation')[0]?.body;
}

test('the time zone is shown by its name', async () => {
  const timeZones = buildPage([{ code: 'Europe/Madrid', name: 'Madrid, Spain', utcOffsetMin: 60 }]);

  await renderSettings({ timeZone: 'Europe/Madrid' }, { 'GET /time-zones': timeZones });

  expect(await screen.findByText('All times are local to Madrid, Spain.')).toBeOnTheScreen();
});

test('a Sunday to Thursday week is saved', async () => {
  const { api } = await renderSettings();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Friday' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));

  expect(await saveSettings(api)).toMatchObject({ workingDays: [1, 2, 3, 4, 7] });
});

test('a week needs a working day', async () => {
  await renderSettings({ workingDays: [1] });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
  await pressButton('Save settings');

  expect(await screen.findByText('Choose at least one working day.')).toBeOnTheScreen();
});

test('a chosen country is saved', async () => {
  const { api } = await renderSettings();

  await pressButton('Country: Spain');
  await userEvent.press(screen.getByRole('radio', { name: 'Portugal' }));

  expect(await saveSettings(api)).toMatchObject({ country: 'PT' });
});

test('a list that failed to load can be retried', async () => {
  const { api } = await renderSettings(
    {},
    { 'GET /countries': buildApiError(503, 'unavailable', 'Try later.') },
  );
  await screen.findByText('Couldn’t load the list.');
  api.setRoutes({ 'GET /countries': COUNTRIES });

  await pressButton('Country: Retry');

  expect(await screen.findByText('Spain')).toBeOnTheScreen();
});

test('adding a holiday keeps the hidden past ones', async () => {
  const { api } = await renderSettings({ holidays: ['2026-12-25'] });

  await pressButton(/Add a holiday/);
  await pickDateTime('2027-05-01');

  expect(await saveSettings(api)).toMatchObject({ holidays: ['2026-12-25', '2027-05-01'] });
});

test('a past holiday can be shown and removed', async () => {
  const { api } = await renderSettings({ holidays: ['2026-12-25'] });

  await pressButton('Show 1 past holiday');
  await pressButton('Remove 25 December 2026');

  expect(await saveSettings(api)).toMatchObject({ holidays: [] });
});

test('saving closes the screen', async () => {
  const { api, navigation } = await renderSettings();
  await fireEvent.changeText(screen.getByLabelText('Organisation name'), 'Harbour Group');

  await saveSettings(api);

  expect(navigation.getCurrentRoute()?.name).toBe('Clock');
});

test('leaving with unsaved changes asks first', async () => {
  await renderSettings();
  await fireEvent.changeText(screen.getByLabelText('Organisation name'), 'Harbour Group');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
