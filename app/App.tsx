import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceServicesContext } from '@/common/hooks/useDeviceServices';
import type { ApiOptions } from '@/common/services/apiClient';
import type { DeviceServices } from '@/common/services/deviceServices';
import { FONT_ASSETS } from '@/common/theme';
import { RootView } from './RootView';
import { startRuntime, type Runtime } from './runtime';

interface AppProps {
  services: DeviceServices;
  apiOptions: ApiOptions;
}

void SplashScreen.preventAutoHideAsync();

export function App({ services, apiOptions }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [runtime, setRuntime] = useState<Runtime>();
  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const startup = startRuntime(services, apiOptions);
    void startup.then(setRuntime);
    return () => void startup.then(({ stop }) => stop());
  }, [services, apiOptions]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DeviceServicesContext value={services}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <RootView />
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </DeviceServicesContext>
  );
}
