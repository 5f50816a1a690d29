import type { ReactNode } from 'react';
import type { QueryResult } from '@/common/services/api';
import { LastUpdatedBanner } from './LastUpdatedBanner';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data with its loading, error and offline states. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.currentData === undefined) return <QueryPlaceholder query={query} />;
  return (
    <>
      <LastUpdatedBanner queries={[query]} />
      {children(query.currentData)}
    </>
  );
}
