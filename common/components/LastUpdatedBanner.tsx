import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockValue } from '@/common/hooks/useClockValue';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import type { QueryResult } from '@/common/services/api';
import { formatIsoDate } from '@/common/utils/calendar';
import { Banner } from './Banner';

/** While `queries` cannot be refreshed, states the age of the oldest, on the phone's clock. */
export function LastUpdatedBanner({ queries }: { queries: QueryResult<unknown>[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const today = useClockValue(formatIsoDate);

  const fetchTimes = queries.flatMap((query) => query.fulfilledTimeStamp ?? []);
  const isOutdated = isOffline || queries.some((query) => query.error);
  if (!isOutdated || fetchTimes.length === 0) return null;

  const fetchedAt = Math.min(...fetchTimes);
  const date = formatIsoDate(fetchedAt);
  const time = lightFormat(fetchedAt, 'HH:mm');
  const cause = isOffline ? t('offline.title') : t('errors.refreshFailed');
  const age =
    date === today
      ? t('offline.updatedToday', { time })
      : t('offline.updatedOnDate', { time, date: formatDate(date, 'dayMonth') });
  return <Banner icon="cloud-offline-outline" text={`${cause}. ${age}`} />;
}
