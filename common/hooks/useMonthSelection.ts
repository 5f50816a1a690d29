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
import { useDateAtFocus } from './useDateAtFocus';
import { useFormatters } from './useFormatters';

type MonthTab = 'Attendance' | 'Expenses';

interface MonthSelection {
  month: string;
  navigatorProps: PeriodNavigatorProps;
}

/** The month is a route parameter, so navigating to the tab returns to the month of `today`. */
export function useMonthSelection(today: string): MonthSelection {
  const { formatDate } = useFormatters();
  const navigation = useNavigation<NavigationProp<TabParams, MonthTab>>();
  const defaultMonth = getMonthPart(useDateAtFocus(today));
  const month = useRoute<RouteProp<TabParams, MonthTab>>().params?.month ?? defaultMonth;

  return {
    month,
    navigatorProps: {
      unit: 'month',
      title: formatDate(month, 'monthYear'),
      hasNext: month < getMonthPart(today),
      onStep: (step) => navigation.setParams({ month: shiftMonth(month, step) }),
    },
  };
}
