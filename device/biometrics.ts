import {
  authenticateAsync,
  cancelAuthenticate,
  hasHardwareAsync,
  isEnrolledAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { Biometrics } from '@/common/services/deviceServices';

/** Errors after which another prompt cannot succeed. */
const UNAVAILABLE_ERRORS = [
  'lockout',
  'not_enrolled',
  'not_available',
  'passcode_not_set',
  'missing_usage_description',
];
const INTERRUPTION_ERRORS = ['app_cancel', 'system_cancel'];

export const biometrics: Biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  async authenticateUser(labels) {
    // On Android a prompt that started in the background never settles, and blocks every later one.
    if (Platform.OS === 'android') await cancelAuthenticate();

    // An empty `fallbackLabel` hides the passcode button on iOS.
    const result = await authenticateAsync({
      ...labels,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    if (result.success) return 'success';
    if (INTERRUPTION_ERRORS.includes(result.error)) return 'interrupted';
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'failure';
  },
};
