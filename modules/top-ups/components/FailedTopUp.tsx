import type { TopUp } from '@balam/contract/topUps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { FormScreen } from '@/common/components/FormScreen';
import { StateMessage } from '@/common/components/StateMessage';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';

export function FailedTopUp({ topUp }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation(['topUps', 'common']);
  const navigation = useMainNavigation();
  const { childId, accountKind, amount, failureReason } = topUp;

  return (
    <FormScreen
      footer={
        <Button
          label={t('common:retry')}
          onPress={() => navigation.replace('TopUp', { childId, accountKind, amount })}
        />
      }
    >
      <StateMessage
        icon="close"
        tone="error"
        title={t(failureReason === 'expired' ? 'failed.expired' : 'failed.title')}
        description={t('failed.description')}
      />
    </FormScreen>
  );
}
