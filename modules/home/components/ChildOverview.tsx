import { hasLeftSchool, type Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import { LastUpdatedBanner } from '@/common/components/LastUpdatedBanner';
import { QueryPlaceholder } from '@/common/components/QueryPlaceholder';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { PresenceCard } from '@/modules/attendance/components/PresenceCard';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { useListChildrenQuery } from '@/modules/children/services/childrenApi';
import { useGetSummaryQuery } from '@/modules/children/services/summaryApi';
import { PushPermissionPrompt } from '@/modules/notifications/components/PushPermissionPrompt';
import { StoryStrip } from '@/modules/stories/components/StoryStrip';
import { PendingTopUps } from '@/modules/top-ups/components/PendingTopUps';
import { isBalanceLow } from '../utils/isBalanceLow';
import { BalanceCard } from './BalanceCard';
import { FamilyTiles } from './FamilyTiles';
import { LunchCard } from './LunchCard';
import { RefusalBanner } from './RefusalBanner';

export function ChildOverview({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation('home');
  const { formatMoney } = useFormatters();
  const navigation = useMainNavigation();

  const childrenQuery = useListChildrenQuery();
  const summaryQuery = useGetSummaryQuery(child.id);
  const summary = summaryQuery.currentData;
  useAutoRefresh(childrenQuery.refetch);
  useAutoRefresh(summaryQuery.refetch);

  const today = useSchoolToday(child);
  const hasLeft = hasLeftSchool(child, today);
  const refusal = summary && summary.date >= today ? summary.refusedPurchase : null;

  function openTopUp(): void {
    navigation.navigate('TopUp', { childId: child.id });
  }

  return (
    <ScrollScreen>
      <FamilyTiles />
      <LastUpdatedBanner queries={[childrenQuery, summaryQuery]} />
      <PresenceCard child={child} />
      {refusal && <RefusalBanner refusal={refusal} onPress={openTopUp} />}
      <PushPermissionPrompt />
      <BalanceCard
        child={child}
        remainingDayCount={summary?.estimatedRemainingDayCount ?? null}
        hasLeft={hasLeft}
        onTopUp={openTopUp}
      />
      <PendingTopUps topUps={summary?.pendingTopUps} />
      {isBalanceLow(child) && !refusal && !hasLeft && (
        <Banner
          icon="warning"
          tone="warning"
          text={t('lowBalance', { amount: formatMoney(child.lowBalanceThreshold) })}
          onPress={openTopUp}
        />
      )}
      {summary ? (
        <LunchCard
          child={child}
          summary={summary}
          fetchedAt={summaryQuery.fulfilledTimeStamp ?? 0}
        />
      ) : (
        <QueryPlaceholder query={summaryQuery} cardCount={1} />
      )}
      <StoryStrip />
    </ScrollScreen>
  );
}
