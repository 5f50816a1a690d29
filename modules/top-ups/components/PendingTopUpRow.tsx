import type { TopUp } from '@balam/contract/topUps';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/common/components/ListRow';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { joinDetails } from '@/common/utils/text';
import { useCreatorDescriber } from '../hooks/useCreatorDescriber';

/** Resumes the payment for the parent who started it. */
export function PendingTopUpRow({ topUp }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation(['topUps', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useMainNavigation();
  const describeCreators = useCreatorDescriber();
  const { id, accountKind, amount, createdAt, paymentUrl } = topUp;

  return (
    <ListRow
      title={joinDetails(t(`common:accounts.${accountKind}`), formatMoney(amount))}
      isTitleStrong
      subtitle={joinDetails(getTimePart(createdAt), describeCreators([topUp]))}
      trailing={
        paymentUrl && (
          <Text variant="detailStrong" color="primary">
            {t('unfinished.resume')}
          </Text>
        )
      }
      onPress={paymentUrl ? () => navigation.navigate('Payment', { topUpId: id }) : undefined}
    />
  );
}
