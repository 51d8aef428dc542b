import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ZoneMapProps } from '@/adapters/map';
import { ZoneDiagram } from '@/components/map/zone-diagram';

const CENTRE = { lat: 52.52, lon: 13.405 };
const onCentreChange = jest.fn();

async function renderDiagram(props: Partial<ZoneMapProps>) {
  await render(<ZoneDiagram centre={CENTRE} radiusM={100} accessibilityLabel="Map" {...props} />);
  await fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });
}

test('a site without a centre has no pin', async () => {
  await renderDiagram({ centre: null });

  expect(screen.queryByTestId('site-pin')).not.toBeOnTheScreen();
});

test('a fix is drawn as a dot', async () => {
  await renderDiagram({ fix: { ...CENTRE, accuracyM: 10, mocked: false } });

  expect(screen.getByTestId('position-dot')).toBeOnTheScreen();
});

test('a tap above the pin moves the centre north', async () => {
  await renderDiagram({ onCentreChange });

  await act(() => fireGestureHandler(getByGestureTestId('zone-tap'), [{ x: 150, y: 50 }]));

  const [centre] = onCentreChange.mock.lastCall;
  expect(centre.lat).toBeGreaterThan(CENTRE.lat);
  expect(centre.lon).toBe(CENTRE.lon);
});

test('dragging the pin to the right moves the centre east', async () => {
  await renderDiagram({ onCentreChange });

  await act(() =>
    fireGestureHandler(getByGestureTestId('pin-drag'), [{ translationX: 60, translationY: 0 }]),
  );

  const [centre] = onCentreChange.mock.lastCall;
  expect(centre.lon).toBeGreaterThan(CENTRE.lon);
  expect(centre.lat).toBe(CENTRE.lat);
});
