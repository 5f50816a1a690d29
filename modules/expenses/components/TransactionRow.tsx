import type { Transaction } from '@balam/contract/transactions';
import { getTimePart } from '@balam/contract/wallClock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/common/components/ListRow';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { joinDetails } from '@/common/utils/text';
import { useItemsDescriber } from '../hooks/useItemsDescriber';
import { useTransactionDisplay } from '../hooks/useTransactionDisplay';

export const TransactionRow = memo(function TransactionRow({
  childId,
  transaction,
}: {
  childId: string;
  transaction: Transaction;
}): ReactNode {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatters();
  const navigation = useMainNavigation();
  const { icon, tone, typeName, amountText, amountColor } = useTransactionDisplay(transaction);
  const describeItems = useItemsDescriber();
  const { type, items, occurredAt, place, fee, payerMaskedPhone, isPaidByCurrentParent } =
    transaction;
  const title = (type === 'transit' ? place : describeItems(items)) || typeName;

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      isTitleStrong
      maxLineCount={2}
      subtitle={joinDetails(
        getTimePart(occurredAt),
        place !== title && place,
        payerMaskedPhone && t('fromPhone', { phone: payerMaskedPhone }),
        isPaidByCurrentParent && t('fromYou', { fee: formatMoney(fee ?? 0) }),
      )}
      trailing={
        <Text variant="bodyStrong" color={amountColor} isTabular>
          {amountText}
        </Text>
      }
      onPress={() =>
        navigation.navigate('TransactionDetail', {
          childId,
          transactionId: transaction.id,
          transaction,
        })
      }
    />
  );
});
