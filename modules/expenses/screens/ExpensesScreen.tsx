import type { Child } from '@balam/contract/children';
import { transactionKindSchema, type TransactionKind } from '@balam/contract/transactions';
import { getDatePart } from '@balam/contract/wallClock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/common/components/Card';
import { PeriodNavigator } from '@/common/components/PeriodNavigator';
import { QueryList } from '@/common/components/QueryList';
import { QueryPlaceholder } from '@/common/components/QueryPlaceholder';
import { SegmentedTabs } from '@/common/components/SegmentedTabs';
import { StateMessage } from '@/common/components/StateMessage';
import { TabScreen } from '@/common/components/TabScreen';
import { ValueRow } from '@/common/components/ValueRow';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMonthSelection } from '@/common/hooks/useMonthSelection';
import { groupIntoSections } from '@/common/utils/sections';
import { ChildPicker } from '@/modules/children/components/ChildPicker';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { useGetSummaryQuery } from '@/modules/children/services/summaryApi';
import { PendingTopUps } from '@/modules/top-ups/components/PendingTopUps';
import { SpendingSummary } from '../components/SpendingSummary';
import { TransactionRow } from '../components/TransactionRow';
import { useGetSpendingQuery, useListTransactionsInfiniteQuery } from '../services/expensesApi';

function ChildExpenses({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation('expenses');
  const { formatMoney, formatRelativeDate } = useFormatters();
  const today = useSchoolToday(child);
  const { month, navigatorProps } = useMonthSelection(today);
  const [kind, setKind] = useState<TransactionKind>('all');
  const query = useListTransactionsInfiniteQuery({ childId: child.id, month, kind });
  const transactions = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const spendingQuery = useGetSpendingQuery({ childId: child.id, month });
  const spending = spendingQuery.currentData;
  const summaryQuery = useGetSummaryQuery(child.id);
  useAutoRefresh(query.refetch);
  useAutoRefresh(spendingQuery.refetch);
  useAutoRefresh(summaryQuery.refetch);

  return (
    <QueryList
      query={query}
      relatedQueries={[spendingQuery, summaryQuery]}
      sections={groupIntoSections(
        transactions,
        ({ occurredAt }) => getDatePart(occurredAt),
        (date) => formatRelativeDate(date, today),
      )}
      getItemKey={({ id }) => id}
      renderItem={(transaction) => <TransactionRow childId={child.id} transaction={transaction} />}
      header={
        <>
          <View>
            <PeriodNavigator {...navigatorProps} />
            {spending ? (
              <Card style={styles.monthCard}>
                <SpendingSummary spending={spending} />
              </Card>
            ) : (
              query.currentData && <QueryPlaceholder query={spendingQuery} cardCount={1} />
            )}
          </View>
          <PendingTopUps topUps={summaryQuery.currentData?.pendingTopUps} />
          <SegmentedTabs
            label={t('filter')}
            options={transactionKindSchema.options.map((value) => ({
              value,
              label: t(`kinds.${value}`),
            }))}
            selectedValue={kind}
            onSelect={setKind}
          />
          {kind === 'topup' && spending && (
            <ValueRow isTotal label={t('toppedUp')} value={formatMoney(spending.topUpTotal)} />
          )}
        </>
      }
      emptyMessage={
        <StateMessage
          icon="receipt-outline"
          title={t('empty.title')}
          description={t('empty.description')}
        />
      }
    />
  );
}

export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <TabScreen title={t('tabs.Expenses')} headerControls={<ChildPicker />}>
      <ChildScope>{(child) => <ChildExpenses child={child} />}</ChildScope>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  monthCard: { gap: 0 },
});
