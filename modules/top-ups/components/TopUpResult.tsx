import type { TopUp } from '@balam/contract/topUps';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { StateMessage } from '@/common/components/StateMessage';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { PaymentSheet } from './PaymentSheet';

interface TopUpResultProps {
  topUp: TopUp;
  /** A cached `pending` can be of a payment that has been made, so it opens no payment page. */
  isStatusCurrent: boolean;
}

/** Only the server's status chooses what is shown; the payment page never does. */
export function TopUpResult({ topUp, isStatusCurrent }: TopUpResultProps): ReactNode {
  const { t } = useTranslation(['topUps', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useMainNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const { status, childId, accountKind, amount, creditedAmount } = topUp;
  const paymentUrl = isStatusCurrent ? topUp.paymentUrl : null;
  const values = {
    amount: formatMoney(creditedAmount ?? amount),
    account: t(`common:accounts.${accountKind}`),
  };

  if (status === 'succeeded') {
    return (
      <StateMessage
        icon="checkmark"
        tone="success"
        title={t('succeeded.title')}
        description={t('succeeded.description', values)}
      >
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
      </StateMessage>
    );
  }

  if (status === 'failed') {
    return (
      <StateMessage
        icon="close"
        tone="error"
        title={t('failed.title')}
        description={t('failed.description')}
      >
        <Button
          label={t('common:retry')}
          onPress={() => navigation.replace('TopUp', { childId, accountKind, amount })}
        />
      </StateMessage>
    );
  }

  return (
    <StateMessage
      icon="time-outline"
      tone="warning"
      title={t('pending.title')}
      description={t('pending.description', values)}
    >
      {paymentUrl && (
        <Button
          variant="secondary"
          label={t('pending.resume')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Button variant="text" label={t('common:done')} onPress={() => navigation.goBack()} />
      {paymentUrl && isSheetOpen && (
        <PaymentSheet paymentUrl={paymentUrl} onClose={() => setIsSheetOpen(false)} />
      )}
    </StateMessage>
  );
}
