import type { TopUp } from '@balam/contract/topUps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';

/** Shows unconfirmed money apart from the balance. Each banner resumes its top-up. */
export function PendingTopUps({ topUps = [] }: { topUps?: TopUp[] }): ReactNode {
  const { t } = useTranslation(['topUps', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useMainNavigation();

  return topUps.map(({ id, amount, accountKind }) => (
    <Banner
      key={id}
      icon="time-outline"
      tone="primary"
      text={t('pending.banner', {
        amount: formatMoney(amount),
        account: t(`common:accounts.${accountKind}`),
      })}
      onPress={() => navigation.navigate('Payment', { topUpId: id })}
    />
  ));
}
