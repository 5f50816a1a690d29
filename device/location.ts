import * as Location from 'expo-location';
import type { LocationService } from '@/common/services/deviceServices';

const MAX_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 8000;

/** `getCurrentPositionAsync` has no timeout of its own. */
function requestCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationService = {
  async getPosition() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) {
      return { errorCode: 'denied' };
    }
    if (!(await Location.hasServicesEnabledAsync())) return { errorCode: 'off' };

    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await requestCurrentPosition());
    if (!position) return { errorCode: 'unavailable' };
    return { coordinates: { lat: position.coords.latitude, lon: position.coords.longitude } };
  },
};
