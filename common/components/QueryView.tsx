import type { ReactNode } from 'react';
import { useNavigationEvent } from '@/common/hooks/useNavigationEvent';
import type { QueryResult } from '@/common/services/api';
import { LastUpdatedBanner } from './LastUpdatedBanner';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Other queries on the same screen, whose age the banner also covers. */
  relatedQueries?: QueryResult<unknown>[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's data with its loading, error and offline states, and refreshes it on view. */
export function QueryView<Data>({
  query,
  relatedQueries = [],
  children,
}: QueryViewProps<Data>): ReactNode {
  useNavigationEvent('focus', query.refetch);

  if (query.currentData === undefined) return <QueryPlaceholder query={query} />;
  return (
    <>
      <LastUpdatedBanner queries={[query, ...relatedQueries]} />
      {children(query.currentData)}
    </>
  );
}
