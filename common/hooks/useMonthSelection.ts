import { getMonthPart } from '@balam/contract/wallClock';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { PeriodNavigatorProps } from '@/common/components/PeriodNavigator';
import type { TabParams } from '@/common/services/navigationTypes';
import { shiftMonth } from '@/common/utils/calendar';
import { useFormatters } from './useFormatters';

type MonthTab = 'Attendance' | 'Expenses';

interface MonthSelection {
  month: string;
  navigatorProps: PeriodNavigatorProps;
}

/** The offset is a route parameter, so navigating to the tab returns to the month of `today`. */
export function useMonthSelection(today: string): MonthSelection {
  const { formatDate } = useFormatters();
  const navigation = useNavigation<NavigationProp<TabParams, MonthTab>>();
  const monthOffset = useRoute<RouteProp<TabParams, MonthTab>>().params?.monthOffset ?? 0;
  const month = shiftMonth(getMonthPart(today), monthOffset);

  return {
    month,
    navigatorProps: {
      unit: 'month',
      title: formatDate(month, 'monthYear'),
      hasNext: monthOffset < 0,
      onStep: (step) => navigation.setParams({ monthOffset: monthOffset + step }),
    },
  };
}
