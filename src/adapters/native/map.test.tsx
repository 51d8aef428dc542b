import { describePlatform } from '@test/platform';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { hasBuildFeature } from '@/adapters/native/build-features';
import { createMapAdapter } from '@/adapters/native/map';
import { MarkerMap } from '@/adapters/native/marker-map';
import { ZoneMap } from '@/adapters/native/zone-map';
import { ZoneDiagram } from '@/components/map/zone-diagram';

jest.mock('@/adapters/native/build-features');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Circle: jest.fn(() => null),
  Marker: jest.fn(({ children }) => children),
}));

const { default: MapView, Circle, Marker } = jest.requireMock('react-native-maps');
const ZONE = { centre: { lat: 52.52, lon: 13.405 }, radiusM: 100, accessibilityLabel: 'Map' };
const FIX = { lat: 52.53, lon: 13.405, accuracyM: 10, mocked: false };
const MOVE_EVENT = { nativeEvent: { coordinate: { latitude: 52.521, longitude: 13.406 } } };
const animateToRegion = jest.fn();

function getMapProps() {
  return MapView.mock.lastCall[0];
}

async function renderReadyMap(map: ReactElement) {
  await render(map);
  getMapProps().ref.current = { animateToRegion };
  await act(() => getMapProps().onLayout({ nativeEvent: { layout: { height: 600 } } }));
  await act(() => getMapProps().onMapReady());
  animateToRegion.mockClear();
}

test('the zone is drawn with its radius', async () => {
  await renderReadyMap(<ZoneMap {...ZONE} />);

  expect(Circle.mock.lastCall[0]).toMatchObject({
    center: { latitude: 52.52, longitude: 13.405 },
    radius: 100,
  });
});

test("the fix is drawn without the map's own location reads", async () => {
  await renderReadyMap(<ZoneMap {...ZONE} fix={FIX} />);

  expect(screen.getByTestId('position-dot')).toBeOnTheScreen();
  expect(getMapProps()).not.toHaveProperty('showsUserLocation');
});

test('the camera moves to include a fix outside the zone', async () => {
  await renderReadyMap(<ZoneMap {...ZONE} />);

  await screen.rerender(<ZoneMap {...ZONE} fix={FIX} />);

  const [{ latitude, latitudeDelta }] = animateToRegion.mock.lastCall;
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(FIX.lat);
});

test('after a pan, a newer fix leaves the camera alone', async () => {
  await renderReadyMap(<ZoneMap {...ZONE} fix={FIX} />);

  getMapProps().onPanDrag();
  await screen.rerender(<ZoneMap {...ZONE} fix={{ ...FIX, lat: 52.54 }} />);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('after a pan, another site moves the camera', async () => {
  await renderReadyMap(<ZoneMap {...ZONE} />);

  getMapProps().onPanDrag();
  await screen.rerender(<ZoneMap {...ZONE} centre={{ lat: 48.1, lon: 11.6 }} />);

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 48.1, longitude: 11.6 });
});

test('a tap moves the centre but not the camera', async () => {
  const onCentreChange = jest.fn();
  await renderReadyMap(<ZoneMap {...ZONE} onCentreChange={onCentreChange} />);

  await act(() => getMapProps().onPress(MOVE_EVENT));
  const [centre] = onCentreChange.mock.lastCall;
  await screen.rerender(<ZoneMap {...ZONE} centre={centre} onCentreChange={onCentreChange} />);

  expect(centre).toEqual({ lat: 52.521, lon: 13.406 });
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('dragging the pin moves the centre', async () => {
  const onCentreChange = jest.fn();
  await renderReadyMap(<ZoneMap {...ZONE} onCentreChange={onCentreChange} />);

  await act(() => Marker.mock.lastCall[0].onDragEnd(MOVE_EVENT));

  expect(onCentreChange).toHaveBeenCalledWith({ lat: 52.521, lon: 13.406 });
});

test('insets that cover the whole map are reduced', async () => {
  await renderReadyMap(<ZoneMap {...ZONE} insets={{ top: 120, bottom: 500 }} />);

  expect(getMapProps().mapPadding).toMatchObject({ top: 120, bottom: 400 });
});

test('a pressed marker reports its id', async () => {
  const onMarkerPress = jest.fn();
  const markers = [{ ...ZONE.centre, id: 'maya', view: <></> }];
  await renderReadyMap(
    <MarkerMap markers={markers} onMarkerPress={onMarkerPress} accessibilityLabel="Map" />,
  );

  Marker.mock.lastCall[0].onPress();

  expect(onMarkerPress).toHaveBeenCalledWith('maya');
});

describePlatform('android', () => {
  test('a build with a Google Maps key uses the map', () => {
    jest.mocked(hasBuildFeature).mockReturnValue(true);

    expect(createMapAdapter().ZoneMap).toBe(ZoneMap);
  });

  test('a build without a Google Maps key uses the diagram', () => {
    jest.mocked(hasBuildFeature).mockReturnValue(false);

    expect(createMapAdapter().ZoneMap).toBe(ZoneDiagram);
  });
});

describePlatform('ios', () => {
  test('the map needs no key', () => {
    jest.mocked(hasBuildFeature).mockReturnValue(false);

    expect(createMapAdapter().ZoneMap).toBe(ZoneMap);
  });
});
