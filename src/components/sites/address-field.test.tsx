import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '@test/builders/page';
import { buildSite, buildSuggestion } from '@test/builders/sites';
import { buildApiError } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { renderSiteForm, saveChanges } from '@test/site-form';

function enterAddress(address: string) {
  return userEvent.paste(screen.getByLabelText('Address'), address);
}

test('suggestions credit their data', async () => {
  await renderSiteForm(null);

  await enterAddress('mayor');

  expect(await screen.findByText('Address data: © OpenStreetMap contributors')).toBeOnTheScreen();
});

test('a search without a match suggests other ways to place the pin', async () => {
  await renderSiteForm(null, { routes: { 'GET /addresses': buildPage([]) } });

  await enterAddress('moon base');

  expect(await screen.findByText('No address found')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const outage = buildApiError(503, 'unavailable', 'Shiftmark is unavailable.');
  const { api } = await renderSiteForm(null, { routes: { 'GET /addresses': outage } });
  await enterAddress('mayor');
  await screen.findByText('Shiftmark is unavailable.');
  api.setRoutes({ 'GET /addresses': buildPage([buildSuggestion()]) });

  await pressButton('Retry');

  expect(await screen.findByText('Calle Mayor 1, 28013 Madrid')).toBeOnTheScreen();
});

test('a town that is part of the typed address moves the pin and keeps the text', async () => {
  const town = buildSuggestion({
    kind: 'town',
    label: 'Leeds',
    lat: 53.8,
    lon: -1.55,
    isPartial: true,
  });
  const { api } = await renderSiteForm(buildSite(), {
    routes: { 'GET /addresses': buildPage([town]) },
  });

  await enterAddress('4 Dock Street, Leeds');
  await pressButton(/^Leeds/);

  expect(await saveChanges(api)).toEqual({
    address: '4 Dock Street, Leeds',
    lat: 53.8,
    lon: -1.55,
  });
});

test('a new site cannot be saved without a pin', async () => {
  await renderSiteForm(null);
  await enterAddress('mayor');

  await pressButton('Save site');

  expect(screen.getByText(/paste coordinates to place the zone/)).toBeOnTheScreen();
});

test('a changed address is not saved until the manager decides about the pin', async () => {
  const { api } = await renderSiteForm(buildSite());

  await enterAddress('4 Dock Street');

  expect(await saveChanges(api)).toBeUndefined();
  expect(screen.getByText('Pick a suggestion, or keep the pin where it is.')).toBeOnTheScreen();
});

test('keeping the pin changes only the address text', async () => {
  const { api } = await renderSiteForm(buildSite());

  await enterAddress('12 Wharf Road, Gate B');
  await pressButton('Keep the pin where it is');

  expect(await saveChanges(api)).toEqual({ address: '12 Wharf Road, Gate B' });
});

test('picked coordinates suggest typing the street address', async () => {
  const coordinates = buildSuggestion({ kind: 'coordinates', label: '53.79650, -1.54780' });
  await renderSiteForm(null, { routes: { 'GET /addresses': buildPage([coordinates]) } });
  await enterAddress('53.7965, -1.5478');

  await pressButton(/Place the pin here/);

  expect(screen.getByText(/type the street address and keep the pin/)).toBeOnTheScreen();
});

test('a pasted address of several lines becomes one line', async () => {
  await renderSiteForm(null);

  await enterAddress('4 Dock Street,\nHolbeck,\r\nLeeds');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('4 Dock Street, Holbeck, Leeds');
});
