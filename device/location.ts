import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import type { LocationService, PositionResult } from '@/common/services/deviceServices';

const MAX_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 8000;

/** `getCurrentPositionAsync` has no timeout of its own. */
function requestCurrentPosition(): Promise<Location.LocationObject | null> {
  const request = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
  return pTimeout(request, { milliseconds: POSITION_TIMEOUT_MS }).catch(() => null);
}

export class DeviceLocation implements LocationService {
  private hasRequestedPermission = false;

  async getPosition(): Promise<PositionResult> {
    if (!(await this.obtainPermission())) return { errorCode: 'denied' };
    if (!(await Location.hasServicesEnabledAsync())) return { errorCode: 'off' };

    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await requestCurrentPosition());
    if (!position) return { errorCode: 'unavailable' };
    return { coordinates: { lat: position.coords.latitude, lon: position.coords.longitude } };
  }

  /**
   * Requests a denied permission once a launch. On Android each request pauses the app, so a
   * caller that reads the position on every return would otherwise ask without end.
   */
  private async obtainPermission(): Promise<boolean> {
    const { status } = await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.DENIED && this.hasRequestedPermission) return false;
    if (status === Location.PermissionStatus.GRANTED) return true;

    this.hasRequestedPermission = true;
    return (await Location.requestForegroundPermissionsAsync()).granted;
  }
}

export const location = new DeviceLocation();
