import type { Transaction } from '@balam/contract/transactions';
import { getTimePart } from '@balam/contract/wallClock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/common/components/ListRow';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { joinDetails } from '@/common/utils/text';
import { useTransactionDisplay } from '../hooks/useTransactionDisplay';

/** Names what was paid for; empty for a top-up or a refund. */
function describePurchase({ type, items, place }: Transaction): string {
  return type === 'transit' ? place : items.map((item) => item.name).join(', ');
}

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
  const { occurredAt, place, fee } = transaction;
  const title = describePurchase(transaction) || typeName;
  const detail = fee === null ? place : t('feeAmount', { amount: formatMoney(fee) });

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      maxLineCount={1}
      subtitle={joinDetails(getTimePart(occurredAt), detail !== title && detail)}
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
