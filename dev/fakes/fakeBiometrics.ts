import type { BiometricResult, Biometrics } from '@/common/services/deviceServices';

export class FakeBiometrics implements Biometrics {
  isEnrolled = true;
  result: BiometricResult = 'success';

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.isEnrolled);
  }

  authenticateUser(): Promise<BiometricResult> {
    return Promise.resolve(this.isEnrolled ? this.result : 'unavailable');
  }
}
