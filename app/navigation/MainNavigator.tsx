import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainStackParams } from '@/common/services/navigationTypes';
import { AddChildScreen } from '@/modules/children/screens/AddChildScreen';
import { TransactionDetailScreen } from '@/modules/expenses/screens/TransactionDetailScreen';
import { STACK_SCREEN_OPTIONS, useNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainStackParams>();

export function MainNavigator(): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          ...STACK_SCREEN_OPTIONS,
          title: t(`screens.${route.name}`),
        })}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="AddChild" component={AddChildScreen} />
        <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
