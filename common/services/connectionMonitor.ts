import { getHealthRoute } from '@balam/contract/health';
import type { Store } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { buildRequest } from './apiRequest';
import { selectIsOffline, setIsOffline } from './connectionSlice';
import type { Unsubscribe } from './deviceServices';
import type { ThunkDependencies } from './thunks';

const PROBE_INTERVAL_MS = 5000;

type ConnectionStore = Store<Parameters<typeof selectIsOffline>[0]>;

/**
 * Probes the API after it was unreachable, and refetches mounted queries when it answers again or
 * the app returns to the foreground.
 */
export function startConnectionMonitor(
  store: ConnectionStore,
  { apiClient, services }: ThunkDependencies,
): Unsubscribe {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) => {
    let isRefetchPending = false;

    // Only a probe starts the refetch, so one route that keeps failing cannot cause a tight loop.
    async function probeServer(): Promise<void> {
      if (!isRefetchPending) return;
      const { error } = await apiClient.sendRequest(buildRequest(getHealthRoute, {}));
      if (error) return;
      dispatch(setIsOffline(false));
      isRefetchPending = false;
      dispatch(onOnline());
    }

    const unsubscribeFromStore = store.subscribe(() => {
      isRefetchPending ||= selectIsOffline(store.getState());
    });
    const unsubscribeFromNetwork = services.connectivity.onChange((isConnected) => {
      if (isConnected) void probeServer();
      else dispatch(setIsOffline(true));
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      dispatch(state === 'active' ? onFocus() : onFocusLost());
    });
    const probeTimer = setInterval(() => void probeServer(), PROBE_INTERVAL_MS);

    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearInterval(probeTimer);
    };
  });
}
