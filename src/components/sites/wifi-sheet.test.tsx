import { screen, userEvent } from '@testing-library/react-native';

import { buildSite } from '@test/builders/sites';
import { pressButton } from '@test/interactions';
import type { RenderOptions } from '@test/render';
import { renderSiteForm, saveChanges } from '@test/site-form';

const ADD_CURRENT_NETWORK = 'Add the network I’m on';
const ADD_PUBLIC_ADDRESS = 'Add the current IP address';

async function openWifiSheet(options: RenderOptions = {}) {
  const phone = await renderSiteForm(buildSite({ wifiNames: ['Depot-Staff'] }), {
    wifiName: 'Depot-5G',
    routes: { 'GET /network-ip': { networkIp: '81.2.69.142' } },
    ...options,
  });
  await pressButton(/^Office Wi-Fi/);
  return phone;
}

test('adding the current network lists its name and not its public address', async () => {
  const { api } = await openWifiSheet();

  await pressButton(ADD_CURRENT_NETWORK);
  await pressButton('Done');

  expect(await saveChanges(api)).toEqual({ wifiNames: ['Depot-Staff', 'Depot-5G'] });
});

test('adding the current network asks for location permission', async () => {
  const { adapters } = await openWifiSheet({ locationAccess: 'undetermined' });

  await pressButton(ADD_CURRENT_NETWORK);

  expect(adapters.location.requestAccess).toHaveBeenCalledTimes(1);
});

test('adding the current network reads no position', async () => {
  const { adapters } = await openWifiSheet();

  await pressButton(ADD_CURRENT_NETWORK);
  await screen.findByText('Depot-5G');

  expect(adapters.location.watchFixes).not.toHaveBeenCalled();
});

test('a hidden network name leads to Settings', async () => {
  const { adapters } = await openWifiSheet();
  jest
    .mocked(adapters.network.getWifiConnection)
    .mockResolvedValue({ onWifi: true, wifiName: null });

  await pressButton(ADD_CURRENT_NETWORK);
  await pressButton('Open Settings');

  expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
});

test('a listed network is not added again', async () => {
  await openWifiSheet({ wifiName: 'Depot-Staff' });

  await pressButton(ADD_CURRENT_NETWORK);

  expect(await screen.findByText('This network is already listed.')).toBeOnTheScreen();
});

test('a typed name is added when the sheet closes', async () => {
  const { api } = await openWifiSheet();

  await userEvent.paste(screen.getByLabelText('Or type its name'), ' Yard ');
  await pressButton('Done');

  expect(await saveChanges(api)).toEqual({ wifiNames: ['Depot-Staff', 'Yard'] });
});

test('a network can be removed', async () => {
  const { api } = await openWifiSheet();

  await pressButton('Remove Depot-Staff');
  await pressButton('Done');

  expect(await saveChanges(api)).toEqual({ wifiNames: [] });
});

test('the public address is added by its own button', async () => {
  const { api } = await openWifiSheet();

  await pressButton(ADD_PUBLIC_ADDRESS);
  await pressButton('Done');

  expect(await saveChanges(api)).toEqual({ networkIps: ['81.2.69.142'] });
});

test('the public address of mobile data is not added', async () => {
  await openWifiSheet({ wifiName: null });

  await pressButton(ADD_PUBLIC_ADDRESS);

  expect(await screen.findByText('Connect to the site’s Wi-Fi first.')).toBeOnTheScreen();
});

test('a network without a public address says so', async () => {
  await openWifiSheet({ routes: { 'GET /network-ip': { networkIp: null } } });

  await pressButton(ADD_PUBLIC_ADDRESS);

  expect(await screen.findByText(/has no public address/)).toBeOnTheScreen();
});
