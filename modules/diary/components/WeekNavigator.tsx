import type { DateRange } from '@balam/contract/dateRange';
import { getMonthPart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { PeriodNavigator, type PeriodNavigatorProps } from '@/common/components/PeriodNavigator';
import { useFormatters } from '@/common/hooks/useFormatters';

interface WeekNavigatorProps extends Pick<PeriodNavigatorProps, 'onStep'> {
  range: DateRange;
}

export function WeekNavigator({ range: { from, to }, onStep }: WeekNavigatorProps): ReactNode {
  const { formatDate } = useFormatters();
  const firstDateStyle = getMonthPart(from) === getMonthPart(to) ? 'day' : 'dayMonth';
  return (
    <PeriodNavigator
      unit="week"
      title={`${formatDate(from, firstDateStyle)} – ${formatDate(to, 'dayMonth')}`}
      onStep={onStep}
    />
  );
}
