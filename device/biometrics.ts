import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { Biometrics } from '@/common/services/deviceServices';

/** Errors after which another prompt cannot succeed. */
const UNAVAILABLE_ERRORS = [
  'lockout',
  'not_enrolled',
  'not_available',
  'passcode_not_set',
  'missing_usage_description',
];

export const biometrics: Biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  async authenticateUser(labels) {
    // An empty `fallbackLabel` hides the passcode button on iOS.
    const result = await authenticateAsync({
      ...labels,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    if (result.success) return 'success';
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'failure';
  },
};
