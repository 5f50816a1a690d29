import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { createStylesHook, useColors } from '@/common/theme';
import { selectSessionStatus, type SessionStatus } from '@/modules/auth/services/sessionSlice';
import { AuthNavigator } from './navigation/AuthNavigator';
import { MainNavigator } from './navigation/MainNavigator';

const CONTENT_BY_STATUS: Record<SessionStatus, ComponentType> = {
  signedOut: AuthNavigator,
  active: MainNavigator,
};

export function RootView(): ReactNode {
  const styles = useStyles();
  const { background } = useColors();
  const Content = CONTENT_BY_STATUS[useSelector(selectSessionStatus)];

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <Content />
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
