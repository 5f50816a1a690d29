import { getTimePart } from '@balam/contract/wallClock';
import type { TFunction } from 'i18next';
import { MISSING_VALUE } from '@/common/utils/text';

export function formatEventTime(instant: string | null): string {
  return instant === null ? MISSING_VALUE : getTimePart(instant);
}

export function formatDuration(t: TFunction<'attendance'>, durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  return hours === 0
    ? t('duration.minutes', { minutes })
    : t('duration.hoursMinutes', { hours, minutes });
}
