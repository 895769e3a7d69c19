import { fireEvent, render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { Platform, View } from 'react-native';
import NativeMapView from 'react-native-maps';

import * as datum from '../../utils/datum';
import googleMapStyles from './googleMapStyles.json';
import { createMapAdapter } from './map';

jest.mock('expo', () => ({ requireNativeModule: jest.fn(() => ({ isAvailable: () => true })) }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MapView extends Component {
    render() {
      return this.props.children;
    }
  }
  MapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MapView, Marker: jest.requireActual('react-native').View };
});

const { MapView } = createMapAdapter('key');
const { animateToRegion } = NativeMapView.prototype;
const BEIJING = { lat: 39.915, lng: 116.404 };
const BEIJING_GCJ02 = datum.convertToMapDatum(BEIJING);
const REGION = { ...BEIJING, latSpan: 0.1, lngSpan: 0.1 };
const NATIVE_COORDINATE = { latitude: BEIJING_GCJ02.lat, longitude: BEIJING_GCJ02.lng };

function createMap(pinIds, props) {
  const pins = pinIds.map((id) => ({
    id,
    coordinate: BEIJING,
    accessibilityLabel: id,
    marker: <View />,
  }));
  return <MapView pins={pins} region={REGION} colorScheme="light" isInteractive {...props} />;
}

function fireMapEvent(eventName, nativeEvent) {
  fireEvent(screen.UNSAFE_getByType(NativeMapView), eventName, { nativeEvent });
}

function renderReadyMap(pinIds) {
  render(createMap(pinIds));
  fireMapEvent('mapReady');
  animateToRegion.mockClear();
}

test('without a Google Maps key the map is available only on iOS', () => {
  expect(createMapAdapter('').isAvailable).toBe(Platform.OS === 'ios');
});

test('without Google Play services the map is available only on iOS', () => {
  requireNativeModule.mockReturnValueOnce({ isAvailable: () => false });

  expect(createMapAdapter('key').isAvailable).toBe(Platform.OS === 'ios');
});

test('with a Google Maps key the map is available', () => {
  expect(createMapAdapter('key').isAvailable).toBe(true);
});

test('uses the bundled style of the color scheme', () => {
  render(createMap([], { colorScheme: 'dark' }));

  expect(screen.UNSAFE_getByType(NativeMapView).props.customMapStyle).toBe(googleMapStyles.dark);
});

test('draws a pin in mainland China at its GCJ-02 coordinate', () => {
  render(createMap(['a']));

  expect(screen.getByLabelText('a')).toHaveProp('coordinate', NATIVE_COORDINATE);
});

test('reports a press in mainland China in WGS-84', () => {
  const onMapPress = jest.fn();
  render(createMap([], { onMapPress }));

  fireMapEvent('press', { coordinate: NATIVE_COORDINATE });

  expect(onMapPress).toHaveBeenCalledWith({
    lat: expect.closeTo(BEIJING.lat, 5),
    lng: expect.closeTo(BEIJING.lng, 5),
  });
});

test('a press on a pin is not a press on the map', () => {
  const handlers = { onPinPress: jest.fn(), onMapPress: jest.fn() };
  render(createMap(['a'], handlers));

  fireEvent.press(screen.getByLabelText('a'));
  fireMapEvent('press', { action: 'marker-press', coordinate: NATIVE_COORDINATE });

  expect(handlers.onPinPress).toHaveBeenCalledWith('a');
  expect(handlers.onMapPress).not.toHaveBeenCalled();
});

test('moves to a new region', () => {
  renderReadyMap(['a']);

  screen.rerender(createMap(['a'], { region: { ...REGION } }));

  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining(NATIVE_COORDINATE));
});

test('keeps the viewport when only the pins change', () => {
  renderReadyMap(['a', 'b']);

  screen.rerender(createMap(['c', 'a']));

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('markers keep their order when the pins are reordered', () => {
  render(createMap(['b', 'a']));

  const labels = screen.getAllByLabelText(/^[ab]$/).map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['a', 'b']);
});

test('a render converts no coordinate again', () => {
  renderReadyMap(['a', 'b']);
  const convert = jest.spyOn(datum, 'convertToMapDatum');

  screen.rerender(createMap(['a', 'b']));

  expect(convert).not.toHaveBeenCalled();
});

test('reports the visible region in mainland China in WGS-84', () => {
  const onRegionChange = jest.fn();
  render(createMap([], { onRegionChange }));

  const visibleRegion = { ...NATIVE_COORDINATE, latitudeDelta: 2, longitudeDelta: 1 };
  fireEvent(screen.UNSAFE_getByType(NativeMapView), 'regionChangeComplete', visibleRegion);

  expect(onRegionChange).toHaveBeenCalledWith({
    lat: expect.closeTo(BEIJING.lat, 5),
    lng: expect.closeTo(BEIJING.lng, 5),
    latSpan: 2,
    lngSpan: 1,
  });
});
