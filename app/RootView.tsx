import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { ToastHost } from '@/common/components/ToastHost';
import { ToastProvider } from '@/common/components/ToastProvider';
import { selectIsAppOutdated } from '@/common/services/connectionSlice';
import { createStylesHook, useColors } from '@/common/theme';
import { useQueuedRevocations } from '@/modules/auth/hooks/useQueuedRevocations';
import { BiometricOfferScreen } from '@/modules/auth/screens/BiometricOfferScreen';
import { SessionUnreadableScreen } from '@/modules/auth/screens/SessionUnreadableScreen';
import { UnlockScreen } from '@/modules/auth/screens/UnlockScreen';
import { selectSession, type SessionStatus } from '@/modules/auth/services/sessionSlice';
import { CrashScreen } from '@/modules/help/screens/CrashScreen';
import { UpdateScreen } from '@/modules/help/screens/UpdateScreen';
import { AuthNavigator } from './navigation/AuthNavigator';
import { MainNavigator } from './navigation/MainNavigator';

/** The lock replaces the navigator, so no screen or tapped push can draw data behind it. */
const CONTENT_BY_STATUS: Record<SessionStatus, ComponentType> = {
  unreadable: SessionUnreadableScreen,
  signedOut: AuthNavigator,
  locked: UnlockScreen,
  unlockingByCode: AuthNavigator,
  biometricOffer: BiometricOfferScreen,
  active: MainNavigator,
};

export function RootView(): ReactNode {
  const styles = useStyles();
  const { background } = useColors();
  const { status } = useSelector(selectSession);
  const isAppOutdated = useSelector(selectIsAppOutdated);
  const Content = isAppOutdated ? UpdateScreen : CONTENT_BY_STATUS[status];
  useQueuedRevocations();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <ToastProvider key={status}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <Content />
        </ErrorBoundary>
        <ToastHost edge="bottom" />
      </ToastProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
