import type { ClubSlot } from '@balam/contract/clubs';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/common/hooks/useFormatters';

/** Returns a function that gives the row texts of a slot. */
export function useSlotDescriber(): (slot: ClubSlot) => { title: string; subtitle: string } {
  const { t } = useTranslation('clubs');
  const { formatDateTime } = useFormatters();
  return ({ startsAt, capacity, booked }) => ({
    title: formatDateTime(startsAt, 'weekdayDayMonth'),
    subtitle: t('freePlaces', { free: Math.max(capacity - booked, 0), capacity }),
  });
}
