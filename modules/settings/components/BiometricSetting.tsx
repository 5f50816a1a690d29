import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FieldNote } from '@/common/components/FieldNote';
import { SwitchRow } from '@/common/components/SwitchRow';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useBiometricChoice } from '@/modules/auth/hooks/useBiometricChoice';
import { selectSession } from '@/modules/auth/services/sessionSlice';

export function BiometricSetting(): ReactNode {
  const { t } = useTranslation('auth');
  const { biometrics } = useDeviceServices();
  const { isBiometricEnabled } = useSelector(selectSession);
  const { setBiometricEnabled, hasFailed } = useBiometricChoice();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    void biometrics.isAvailable().then(setIsAvailable);
  }, [biometrics]);

  if (!isAvailable) return null;
  return (
    <SwitchRow
      icon="finger-print"
      title={t('offer.title')}
      isOn={isBiometricEnabled}
      onChange={setBiometricEnabled}
    >
      {hasFailed && <FieldNote error={t('biometrics.failed')} />}
    </SwitchRow>
  );
}
