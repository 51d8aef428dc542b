import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderClockScreen } from '@test/clock-screen';
import { pressButton } from '@test/interactions';

const WINDOW_HEIGHT = Dimensions.get('window').height;

async function resizeStatus(height: number) {
  await fireEvent(await screen.findByTestId('clock-status'), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

test('a map that the panel covers opens in a sheet', async () => {
  await renderClockScreen();
  await resizeStatus(WINDOW_HEIGHT);

  await pressButton('Map');

  expect(screen.getByRole('heading', { name: 'Map' })).toBeOnTheScreen();
});

test('the position can be checked while the panel covers the map', async () => {
  await renderClockScreen();
  await resizeStatus(WINDOW_HEIGHT);

  await pressButton('Check my position');

  expect(await screen.findByText('In zone')).toBeOnTheScreen();
});

test('the Map button is removed once the panel leaves room for the map', async () => {
  await renderClockScreen();
  await resizeStatus(WINDOW_HEIGHT);

  await resizeStatus(100);

  expect(screen.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
});
