import { createListenerMiddleware } from '@reduxjs/toolkit';
import { getRequestError } from '@/common/services/requestError';
import type { ApiState, AppDispatch } from '@/common/services/thunks';
import { childrenApi, reloadChildren } from './childrenApi';

const { listChildren } = childrenApi.endpoints;

/** Anything about an unlinked child is `NOT_FOUND`, so that error reloads the list of children. */
export const linkCheckListener = createListenerMiddleware<ApiState, AppDispatch>();

linkCheckListener.startListening({
  predicate: (action) =>
    getRequestError(action.payload)?.code === 'NOT_FOUND' && !listChildren.matchRejected(action),
  effect: (_action, { dispatch }) => {
    void dispatch(reloadChildren());
  },
});
