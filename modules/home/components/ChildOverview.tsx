import type { Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { LastUpdatedBanner } from '@/common/components/LastUpdatedBanner';
import { QueryPlaceholder } from '@/common/components/QueryPlaceholder';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { PresenceCard } from '@/modules/attendance/components/PresenceCard';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { useListChildrenQuery } from '@/modules/children/services/childrenApi';
import { useGetSummaryQuery } from '@/modules/children/services/summaryApi';
import { PushPermissionPrompt } from '@/modules/notifications/components/PushPermissionPrompt';
import { BalanceCard } from './BalanceCard';
import { LunchCard } from './LunchCard';

export function ChildOverview({ child }: { child: Child }): ReactNode {
  const today = useSchoolToday(child);
  const childrenQuery = useListChildrenQuery();
  const summaryQuery = useGetSummaryQuery(child.id);
  const summary = summaryQuery.currentData;
  useAutoRefresh(childrenQuery.refetch);
  useAutoRefresh(summaryQuery.refetch);

  return (
    <ScrollScreen>
      <LastUpdatedBanner queries={[childrenQuery, summaryQuery]} />
      {summary ? (
        <PresenceCard
          child={child}
          day={summary.attendance}
          fetchedAt={summaryQuery.fulfilledTimeStamp ?? 0}
        />
      ) : (
        <QueryPlaceholder query={summaryQuery} cardCount={1} />
      )}
      <PushPermissionPrompt />
      <BalanceCard child={child} />
      {summary && <LunchCard summary={summary} today={today} />}
    </ScrollScreen>
  );
}
