import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { AuthStackParams } from '@/common/services/navigationTypes';
import { CodeEntryScreen } from '@/modules/auth/screens/CodeEntryScreen';
import { PhoneSignInScreen } from '@/modules/auth/screens/PhoneSignInScreen';
import { useNavigationTheme } from './navigationTheme';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthNavigator(): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
