import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorFormatter } from '@/common/hooks/useErrorFormatter';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import type { QueryResult } from '@/common/services/api';
import { Button } from './Button';
import { LoadingCards } from './LoadingCards';
import { StateMessage } from './StateMessage';

interface QueryPlaceholderProps {
  query: QueryResult<unknown>;
  cardCount?: number;
}

/** What stands in for a query without data: loading, failed, or offline and never cached. */
export function QueryPlaceholder({ query, cardCount }: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const isOffline = useIsOffline();
  if (!isOffline && !query.isError) return <LoadingCards cardCount={cardCount} />;

  return (
    <StateMessage
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={isOffline ? t('offline.title') : t('errors.loadFailed')}
      description={isOffline ? t('offline.notCached') : formatError(query.error)}
    >
      <Button
        variant="secondary"
        label={t('retry')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </StateMessage>
  );
}
