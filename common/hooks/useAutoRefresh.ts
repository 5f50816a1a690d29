import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 30_000;

/** Refetches when the screen becomes visible and while it stays so, because a push can be lost. */
export function useAutoRefresh(refetch: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      refetch();
      const timer = setInterval(() => {
        if (AppState.currentState !== 'background') refetch();
      }, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
}
