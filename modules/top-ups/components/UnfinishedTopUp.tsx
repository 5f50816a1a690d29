import type { TopUp } from '@balam/contract/topUps';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import { Button } from '@/common/components/Button';
import { FormScreen } from '@/common/components/FormScreen';
import { LastUpdatedBanner } from '@/common/components/LastUpdatedBanner';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { useWrite } from '@/common/hooks/useWrite';
import type { QueryResult } from '@/common/services/api';
import { joinDetails } from '@/common/utils/text';
import { useDismissTopUpMutation } from '../services/topUpsApi';
import { PaymentSheet } from './PaymentSheet';

interface UnfinishedTopUpProps {
  topUp: TopUp;
  query: QueryResult<TopUp>;
  /** Null while the payment page must not open. */
  paymentUrl: string | null;
}

export function UnfinishedTopUp({ topUp, query, paymentUrl }: UnfinishedTopUpProps): ReactNode {
  const { t } = useTranslation(['topUps', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useMainNavigation();
  const isOffline = useIsOffline();
  const [pageState, setPageState] = useState<'open' | 'closed' | 'returned'>('open');
  const [dismissTopUp] = useDismissTopUpMutation();
  const { sendWrite, isSending } = useWrite({ isApplied: topUp.isDismissed });
  const message = pageState === 'returned' ? 'confirming' : 'unfinished';

  async function hideTopUp(): Promise<void> {
    await dismissTopUp(topUp.id).unwrap();
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer =
    pageState === 'returned' ? (
      <Button variant="secondary" label={t('common:done')} onPress={() => navigation.goBack()} />
    ) : (
      <>
        <Button
          variant="text"
          label={t('unfinished.hide')}
          isDisabled={isOffline || topUp.isDismissed}
          isBusy={isSending}
          onPress={() => sendWrite(hideTopUp, t('unfinished.hidden'))}
        />
        <Button
          label={t('unfinished.resume')}
          isDisabled={isOffline || !paymentUrl}
          onPress={() => setPageState('open')}
        />
      </>
    );

  return (
    <FormScreen isSending={isSending} footer={footer}>
      <LastUpdatedBanner queries={[query]} />
      {topUp.isDismissed && <Banner icon="eye-off-outline" text={t('unfinished.hidden')} />}
      <StateMessage
        icon="time-outline"
        tone="warning"
        title={t(`${message}.title`)}
        description={t(`${message}.description`)}
      >
        <Text variant="bodyStrong" isCentered>
          {joinDetails(t(`common:accounts.${topUp.accountKind}`), formatMoney(topUp.amount))}
        </Text>
      </StateMessage>
      {paymentUrl && pageState === 'open' && (
        <PaymentSheet
          paymentUrl={paymentUrl}
          onReturn={() => setPageState('returned')}
          onClose={() => setPageState('closed')}
        />
      )}
    </FormScreen>
  );
}
