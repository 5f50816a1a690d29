import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { api } from '@/common/services/api';
import { connectionSlice } from '@/common/services/connectionSlice';
import type { AppDispatch, ThunkDependencies } from '@/common/services/thunks';
import { sessionSlice } from '@/modules/auth/services/sessionSlice';
import { linkCheckListener } from '@/modules/children/services/linkCheckListener';
import { selectionSlice } from '@/modules/children/services/selectionSlice';
import { pushStatusSlice } from '@/modules/notifications/services/pushStatusSlice';

const rootReducer = combineSlices(
  api,
  connectionSlice,
  sessionSlice,
  selectionSlice,
  pushStatusSlice,
);

export type AppStore = Store<ReturnType<typeof rootReducer>> & { dispatch: AppDispatch };

export function createStore(dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, linkCheckListener.middleware),
    // `startCacheSync` must restore a dropped query before any screen mounts it, not a frame later.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: false }),
  });
}
