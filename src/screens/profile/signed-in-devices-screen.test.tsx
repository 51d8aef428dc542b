import { buildPage } from '@test/builders/page';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { screen } from '@testing-library/react-native';

const TIMES = { createdAt: '2027-01-04T08:00:00Z', lastSeenAt: '2027-01-06T08:00:00Z' };
const ROUTES = {
  'GET /auth/sessions': buildPage([
    { ...TIMES, id: 'session-2', deviceName: 'Galaxy A54', isCurrent: false },
    { ...TIMES, id: 'session-1', deviceName: 'Pixel 9', isCurrent: true },
  ]),
  'DELETE /auth/sessions/session-2': null,
};

function renderDevices() {
  return renderScreen('SignedInDevices', undefined, { routes: ROUTES });
}

test('this device is marked', async () => {
  await renderDevices();

  expect(await screen.findByText('This device')).toBeOnTheScreen();
});

test('this device cannot be revoked', async () => {
  await renderDevices();
  await screen.findByText('Pixel 9');

  expect(screen.queryByRole('button', { name: 'Sign out Pixel 9' })).not.toBeOnTheScreen();
});

test('another device is signed out after a confirmation', async () => {
  await renderDevices();

  await pressButton('Sign out Galaxy A54');
  await pressButton('Sign out device');

  expect(await screen.findByText('Device signed out')).toBeOnTheScreen();
});
