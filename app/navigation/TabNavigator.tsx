import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParams } from '@/common/services/navigationTypes';
import { AttendanceScreen } from '@/modules/attendance/screens/AttendanceScreen';
import { useChildRemovalHandler } from '@/modules/children/hooks/useChildRemovalHandler';
import { DiaryScreen } from '@/modules/diary/screens/DiaryScreen';
import { ExpensesScreen } from '@/modules/expenses/screens/ExpensesScreen';
import { HomeScreen } from '@/modules/home/screens/HomeScreen';
import { MoreScreen } from '@/modules/home/screens/MoreScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useChildRemovalHandler();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Attendance" component={AttendanceScreen} />
      <Tabs.Screen name="Expenses" component={ExpensesScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
