import type { Child } from '@balam/contract/children';
import { transactionKindSchema, type TransactionKind } from '@balam/contract/transactions';
import { getDatePart } from '@balam/contract/wallClock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/common/components/Card';
import { ChipGroup } from '@/common/components/ChipGroup';
import { PeriodNavigator } from '@/common/components/PeriodNavigator';
import { QueryList } from '@/common/components/QueryList';
import { QueryPlaceholder } from '@/common/components/QueryPlaceholder';
import { StateMessage } from '@/common/components/StateMessage';
import { TabScreen } from '@/common/components/TabScreen';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMonthSelection } from '@/common/hooks/useMonthSelection';
import { SPACING } from '@/common/theme';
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
  const { formatRelativeDate } = useFormatters();
  const today = useSchoolToday(child);
  const { month, navigatorProps } = useMonthSelection(today);
  const [kind, setKind] = useState<TransactionKind>('all');
  const query = useListTransactionsInfiniteQuery({ childId: child.id, month, kind });
  const transactions = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const spendingQuery = useGetSpendingQuery({ childId: child.id, month });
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
          <Card style={styles.monthCard}>
            <PeriodNavigator {...navigatorProps} />
            {spendingQuery.currentData ? (
              <SpendingSummary spending={spendingQuery.currentData} />
            ) : (
              query.currentData && <QueryPlaceholder query={spendingQuery} cardCount={1} />
            )}
          </Card>
          <PendingTopUps topUps={summaryQuery.currentData?.pendingTopUps} />
          <ChipGroup
            layout="scroll"
            label={t('filter')}
            options={transactionKindSchema.options.map((value) => ({
              value,
              label: t(`kinds.${value}`),
            }))}
            selectedValue={kind}
            onSelect={setKind}
          />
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
  monthCard: { gap: 0, paddingTop: SPACING.xs },
});
