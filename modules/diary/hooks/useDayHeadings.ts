import { shiftDate } from '@balam/contract/wallClock';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/common/hooks/useFormatters';
import { joinDetails } from '@/common/utils/text';

interface DayHeading {
  title: string;
  isHighlighted: boolean;
}

/** Returns a function that gives a date's section heading, which marks today and tomorrow. */
export function useDayHeadings(today: string): (date: string) => DayHeading {
  const { t } = useTranslation(['diary', 'common']);
  const { formatDate } = useFormatters();
  const labelsByDate = { [today]: t('common:today'), [shiftDate(today, 1)]: t('tomorrow') };
  return (date) => ({
    title: joinDetails(labelsByDate[date], formatDate(date, 'weekdayDayMonth')),
    isHighlighted: date in labelsByDate,
  });
}
