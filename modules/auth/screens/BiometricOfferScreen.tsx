import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import { Button } from '@/common/components/Button';
import { FormScreen } from '@/common/components/FormScreen';
import { StateMessage } from '@/common/components/StateMessage';
import { useBiometricChoice } from '../hooks/useBiometricChoice';

export function BiometricOfferScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { setBiometricEnabled, hasFailed } = useBiometricChoice();

  return (
    <FormScreen
      footer={
        <>
          {hasFailed && <Banner icon="alert-circle" tone="error" text={t('biometrics.failed')} />}
          <Button label={t('offer.enable')} onPress={() => setBiometricEnabled(true)} />
          <Button
            variant="text"
            label={t('offer.skip')}
            onPress={() => setBiometricEnabled(false)}
          />
        </>
      }
    >
      <StateMessage
        icon="finger-print"
        title={t('offer.title')}
        description={t('offer.description')}
      />
    </FormScreen>
  );
}
