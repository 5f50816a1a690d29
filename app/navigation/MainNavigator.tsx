import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainStackParams } from '@/common/services/navigationTypes';
import { PlannedAbsenceScreen } from '@/modules/attendance/screens/PlannedAbsenceScreen';
import { useProfileSync } from '@/modules/auth/hooks/useProfileSync';
import { AddChildScreen } from '@/modules/children/screens/AddChildScreen';
import { BookingsScreen } from '@/modules/clubs/screens/BookingsScreen';
import { ClubDetailScreen } from '@/modules/clubs/screens/ClubDetailScreen';
import { ClubsScreen } from '@/modules/clubs/screens/ClubsScreen';
import { NewBookingScreen } from '@/modules/clubs/screens/NewBookingScreen';
import { TransactionDetailScreen } from '@/modules/expenses/screens/TransactionDetailScreen';
import { FoodBansScreen } from '@/modules/food-bans/screens/FoodBansScreen';
import { HelpButton } from '@/modules/help/components/HelpButton';
import { HelpScreen } from '@/modules/help/screens/HelpScreen';
import { LibraryScreen } from '@/modules/library/screens/LibraryScreen';
import { PushListener } from '@/modules/notifications/components/PushListener';
import { InboxScreen } from '@/modules/notifications/screens/InboxScreen';
import { ChildSettingsScreen } from '@/modules/settings/screens/ChildSettingsScreen';
import { SettingsScreen } from '@/modules/settings/screens/SettingsScreen';
import { StoryViewerScreen } from '@/modules/stories/screens/StoryViewerScreen';
import { PaymentScreen } from '@/modules/top-ups/screens/PaymentScreen';
import { TopUpScreen } from '@/modules/top-ups/screens/TopUpScreen';
import { STACK_SCREEN_OPTIONS, useNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainStackParams>();

export function MainNavigator(): ReactNode {
  const { t } = useTranslation('navigation');
  const [isReady, setIsReady] = useState(false);
  useProfileSync();

  return (
    <NavigationContainer theme={useNavigationTheme()} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          ...STACK_SCREEN_OPTIONS,
          title: t(`screens.${route.name}`),
        })}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="AddChild" component={AddChildScreen} />
        <Stack.Screen
          name="TransactionDetail"
          component={TransactionDetailScreen}
          options={{ headerRight: () => <HelpButton /> }}
        />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="PlannedAbsence" component={PlannedAbsenceScreen} />
        <Stack.Screen name="TopUp" component={TopUpScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ChildSettings" component={ChildSettingsScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="FoodBans" component={FoodBansScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Clubs" component={ClubsScreen} />
        <Stack.Screen name="ClubDetail" component={ClubDetailScreen} />
        <Stack.Screen name="NewBooking" component={NewBookingScreen} />
        <Stack.Screen name="Bookings" component={BookingsScreen} />
        <Stack.Screen
          name="StoryViewer"
          component={StoryViewerScreen}
          options={{ headerShown: false, animation: 'fade' }}
        />
      </Stack.Navigator>
      {isReady && <PushListener />}
    </NavigationContainer>
  );
}
