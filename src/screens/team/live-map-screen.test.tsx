import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { LivePositionRead } from '@/api/generated';
import { MINUTE_MS } from '@/lib/durations';
import { buildMe } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { buildLivePosition } from '@test/builders/team';
import { advanceTime, DEFAULT_NOW, renderScreen } from '@test/render';
import { sendServerEvent } from '@test/server-events';

const EMPTY_TITLE = 'Nobody is sharing';
const NEW_POSITION_EVENT = {
  type: 'live_position',
  ...buildLivePosition({ at: DEFAULT_NOW }),
} as const;

async function renderLiveMap(positions: LivePositionRead[]) {
  const routes = { 'GET /live-positions': buildPage(positions) };
  const phone = await renderScreen('LiveMap', undefined, { role: 'manager', routes });
  await screen.findByText(positions[0]?.memberName ?? EMPTY_TITLE);
  return phone;
}

test('a position shows its age', async () => {
  await renderLiveMap([buildLivePosition({ at: '2027-01-07T07:57:00Z' })]);

  expect(screen.getByText('Updated 3 min ago')).toBeOnTheScreen();
});

test('a position of 14 minutes ago is Live', async () => {
  await renderLiveMap([buildLivePosition({ at: '2027-01-07T07:46:00Z' })]);

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a position becomes Out of date after 15 minutes', async () => {
  await renderLiveMap([buildLivePosition({ at: '2027-01-07T07:46:00Z' })]);

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

test('a position from the socket is applied without a request', async () => {
  const { api } = await renderLiveMap([buildLivePosition()]);

  await sendServerEvent(api, NEW_POSITION_EVENT);

  expect(screen.getByText('Updated just now')).toBeOnTheScreen();
  expect(api.getRequests('GET /live-positions')).toHaveLength(1);
});

test('a late position does not bring back a member who has clocked out', async () => {
  const { api } = await renderLiveMap([buildLivePosition()]);
  api.setRoutes({ 'GET /live-positions': buildPage([]) });
  await sendServerEvent(api, { type: 'change', topic: 'live_positions', own: false });

  await sendServerEvent(api, NEW_POSITION_EVENT);

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('a demoted manager loses the map', async () => {
  const { api, navigation } = await renderLiveMap([buildLivePosition()]);
  api.setRoutes({ 'GET /me': buildMe() });

  api.sockets[0]?.emitEvent('close', { code: 4401 });
  await advanceTime(1);

  expect(navigation.getCurrentRoute()?.name).toBe('Clock');
});

test('coordinates are not saved on the phone', async () => {
  await renderLiveMap([buildLivePosition({ lat: 40.4171 })]);

  await advanceTime(1000);

  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedValues)).not.toContain('40.4171');
});
