import { calculateDiscount } from '@balam/contract/purchaseItems';
import type { Transaction } from '@balam/contract/transactions';
import { getDatePart, getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/common/components/Card';
import { IconBadge } from '@/common/components/IconBadge';
import { QueryView } from '@/common/components/QueryView';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import { Text } from '@/common/components/Text';
import { ValueRow } from '@/common/components/ValueRow';
import { useFormatters } from '@/common/hooks/useFormatters';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { SPACING } from '@/common/theme';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { PurchaseItems } from '../components/PurchaseItems';
import { ReferenceCard } from '../components/ReferenceCard';
import { useTransactionDisplay } from '../hooks/useTransactionDisplay';
import { useGetTransactionQuery } from '../services/expensesApi';

function TransactionDetails({
  childId,
  transaction,
}: {
  childId: string;
  transaction: Transaction;
}): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const { formatDate, formatMoney } = useFormatters();
  const { icon, tone, typeName, amountText, amountColor } = useTransactionDisplay(transaction);
  const { linkedChildren, getChildName } = useChildSelection();
  const { type, items, amount, place, occurredAt, accountKind, fee } = transaction;
  const child = linkedChildren.find(({ id }) => id === childId);
  const payer = transaction.isPaidByCurrentParent ? t('detail.you') : transaction.payerMaskedPhone;
  const total = Math.abs(amount);

  return (
    <>
      <View style={styles.summary}>
        <IconBadge icon={icon} tone={tone} isLarge />
        <Text variant="amount" color={amountColor}>
          {amountText}
        </Text>
        <Text color="secondaryText">{typeName}</Text>
      </View>
      {items.length > 0 && (
        <Card>
          <PurchaseItems items={items} discount={calculateDiscount(items, total)} total={total} />
        </Card>
      )}
      <Card>
        {child && <ValueRow label={t('detail.child')} value={getChildName(child)} />}
        {payer && <ValueRow label={t('detail.payer')} value={payer} />}
        {place !== '' && (
          <ValueRow
            label={t(type === 'adjustment' ? 'detail.reason' : 'detail.place')}
            value={place}
          />
        )}
        <ValueRow label={t('detail.date')} value={formatDate(getDatePart(occurredAt), 'full')} />
        <ValueRow label={t('detail.time')} value={getTimePart(occurredAt)} />
        <ValueRow label={t('detail.account')} value={t(`common:accounts.${accountKind}`)} />
        {fee !== null && <ValueRow label={t('common:fee')} value={formatMoney(fee)} />}
      </Card>
      <ReferenceCard reference={transaction.id} />
    </>
  );
}

function FetchedTransaction(transactionKey: { childId: string; transactionId: string }): ReactNode {
  const query = useGetTransactionQuery(transactionKey);
  return (
    <QueryView query={query}>
      {(transaction) => (
        <TransactionDetails childId={transactionKey.childId} transaction={transaction} />
      )}
    </QueryView>
  );
}

export function TransactionDetailScreen({
  route,
}: MainScreenProps<'TransactionDetail'>): ReactNode {
  const { transaction, ...transactionKey } = route.params;
  return (
    <ScrollScreen>
      {transaction ? (
        <TransactionDetails childId={transactionKey.childId} transaction={transaction} />
      ) : (
        <FetchedTransaction {...transactionKey} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
});
