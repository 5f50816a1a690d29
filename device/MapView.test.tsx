import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

function hasMap(hasAndroidMapsKey) {
  Constants.expoConfig.extra = { hasAndroidMapsKey };
  render(<MapView coordinates={{ lat: 55.79, lon: 49.13 }} label="Map" />);
  return screen.queryByLabelText('Map') !== null;
}

it('shows the map when a key is configured', () => {
  expect(hasMap(true)).toBe(true);
});

it('omits the map without a key only on Android', () => {
  expect(hasMap(false)).toBe(Platform.OS === 'ios');
});
