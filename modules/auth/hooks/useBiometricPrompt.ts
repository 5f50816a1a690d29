import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import type { BiometricResult } from '@/common/services/deviceServices';

/** Returns a function that shows the system prompt. An error counts as a failure. */
export function useBiometricPrompt(): () => Promise<BiometricResult> {
  const { t } = useTranslation(['auth', 'common']);
  const { biometrics } = useDeviceServices();
  return () =>
    biometrics
      .authenticateUser({ promptMessage: t('biometrics.prompt'), cancelLabel: t('common:cancel') })
      .catch(() => 'failure');
}
