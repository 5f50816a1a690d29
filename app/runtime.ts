import type { i18n as I18n } from 'i18next';
import { api } from '@/common/services/api';
import { ApiClient, type ApiOptions } from '@/common/services/apiClient';
import { startCacheSync } from '@/common/services/cacheSync';
import { startConnectionMonitor } from '@/common/services/connectionMonitor';
import type { DeviceServices } from '@/common/services/deviceServices';
import { ResponseCache } from '@/common/services/responseCache';
import { SessionStore } from '@/common/services/sessionStore';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import { createI18n } from '@/i18n/createI18n';
import { endSession, restoreSession } from '@/modules/auth/services/sessionLifecycle';
import { selectRefusalReason } from '@/modules/auth/services/sessionSlice';
import { restoreSelection } from '@/modules/children/services/selectionSlice';
import { createStore, type AppStore } from './store';

/** The long-lived objects of one app launch. */
export interface Runtime {
  store: AppStore;
  i18n: I18n;
  stop: () => void;
}

/** Reads only the phone's storage, so the first screen waits for no request. */
export async function startRuntime(
  services: DeviceServices,
  apiOptions: ApiOptions,
): Promise<Runtime> {
  const i18n = await createI18n(
    await services.keyValueStorage.getItem(STORAGE_KEYS.language).catch(() => null),
  );
  const responseCache = new ResponseCache(services.keyValueStorage);
  const sessionStore = new SessionStore(services.secureStorage);
  const apiClient = new ApiClient(apiOptions, {
    sessionStore,
    appVersion: services.buildInfo.appVersion,
    getLanguage: () => i18n.language,
    onSessionRefused: () =>
      void store.dispatch(endSession({ signInReason: selectRefusalReason(store.getState()) })),
  });
  const dependencies = { services, sessionStore, responseCache, apiClient };
  const store = createStore(dependencies);

  // A storage failure leaves the session `unreadable`, whose screen retries.
  await store.dispatch(restoreSession()).catch(console.warn);
  await store.dispatch(restoreSelection()).catch(console.warn);
  const stopCacheSync = startCacheSync(store, dependencies);
  const stopConnectionMonitor = startConnectionMonitor(store, dependencies);

  return {
    store,
    i18n,
    stop: () => {
      stopCacheSync();
      stopConnectionMonitor();
      store.dispatch(api.util.resetApiState());
    },
  };
}
