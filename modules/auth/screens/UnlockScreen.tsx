import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { FormScreen } from '@/common/components/FormScreen';
import { StateMessage } from '@/common/components/StateMessage';
import { useUnlock } from '../hooks/useUnlock';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { attemptUnlock, switchToPhoneCode, hasFailed } = useUnlock();

  return (
    <FormScreen
      footer={
        <>
          <Button label={t('unlock.submit')} onPress={attemptUnlock} />
          <Button variant="text" label={t('unlock.useCode')} onPress={switchToPhoneCode} />
        </>
      }
    >
      <StateMessage
        icon="lock-closed"
        title={t('unlock.title')}
        description={hasFailed ? t('biometrics.failed') : t('unlock.description')}
      />
    </FormScreen>
  );
}
