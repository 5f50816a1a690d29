import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockValue } from '@/common/hooks/useClockValue';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import type { QueryResult } from '@/common/services/api';
import { formatIsoDate } from '@/common/utils/calendar';
import { Banner } from './Banner';

const MAX_UNMARKED_AGE_MS = 10 * 60_000;

/** While `queries` are old or cannot be refreshed, states the age of the oldest, on the phone's clock. */
export function LastUpdatedBanner({ queries }: { queries: QueryResult<unknown>[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const today = useClockValue(formatIsoDate);

  const fetchTimes = queries.flatMap((query) => query.fulfilledTimeStamp ?? []);
  const fetchedAt = Math.min(...fetchTimes);
  const isOld = useClockValue((now) => now - fetchedAt > MAX_UNMARKED_AGE_MS);

  function describeCause(): string | null {
    if (isOffline) return t('offline.title');
    if (queries.some((query) => query.error)) return t('errors.refreshFailed');
    return isOld && queries.some((query) => query.isFetching) ? t('refreshing') : null;
  }

  const cause = describeCause();
  if (!cause || fetchTimes.length === 0) return null;

  const date = formatIsoDate(fetchedAt);
  const time = lightFormat(fetchedAt, 'HH:mm');

  const age =
    date === today
      ? t('offline.updatedToday', { time })
      : t('offline.updatedOnDate', { time, date: formatDate(date, 'dayMonth') });
  return <Banner icon="cloud-offline-outline" text={`${cause}. ${age}`} />;
}
