import * as Location from 'expo-location';
import { DeviceLocation } from './location';

jest.mock('expo-location');

let location;
beforeEach(() => {
  location = new DeviceLocation();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.requestForegroundPermissionsAsync.mockClear();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});
afterEach(() => jest.useRealTimers());

it.each(['getLastKnownPositionAsync', 'getCurrentPositionAsync'])(
  'returns the position from %s',
  async (functionName) => {
    jest
      .spyOn(Location, functionName)
      .mockResolvedValue({ coords: { latitude: 55, longitude: 49 } });

    expect(await location.getPosition()).toEqual({ coordinates: { lat: 55, lon: 49 } });
  },
);

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getPosition()).toEqual({ errorCode: 'denied' });
});

it.each([
  ['granted', 0],
  ['denied', 1],
  ['undetermined', 2],
])('while the permission is %s, two reads request it %i times', async (status, expectedCount) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await location.getPosition();
  await location.getPosition();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

it('reports location services that are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getPosition()).toEqual({ errorCode: 'off' });
});

it('times out a position request after 8 s', async () => {
  const position = location.getPosition();

  await jest.advanceTimersByTimeAsync(8000);

  expect(await position).toEqual({ errorCode: 'unavailable' });
});
