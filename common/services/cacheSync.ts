import type { Store } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { api, restoreQueries, type CacheState } from './api';
import type { Unsubscribe } from './deviceServices';
import type { CachedResponse } from './responseCache';
import type { ApiState, AppThunk, ThunkDependencies } from './thunks';

type Queries = ApiState['api']['queries'];

function buildFulfilledQuery(
  cacheKey: string,
  response: CachedResponse,
): CacheState['queries'][string] {
  return {
    ...response,
    status: QueryStatus.fulfilled,
    requestId: cacheKey,
    startedTimeStamp: response.fulfilledTimeStamp,
    error: undefined,
  };
}

/**
 * Saves each new response, and puts saved responses into the store: at startup, and whenever
 * RTK Query drops an unmounted query, which it does on every invalidation.
 */
export function startCacheSync(
  store: Store<ApiState>,
  { responseCache, sessionStore }: ThunkDependencies,
): Unsubscribe {
  // Keeps a response that is too large for the cache from being serialised again on each change.
  const handledQueries = new WeakSet<object>();

  function saveNewResponses(queries: Queries, sessionId: string): void {
    for (const [cacheKey, query] of Object.entries(queries)) {
      if (query?.status !== QueryStatus.fulfilled || handledQueries.has(query)) continue;
      handledQueries.add(query);
      const { endpointName, originalArgs, data, fulfilledTimeStamp } = query;
      const saved = responseCache.getResponse(cacheKey);
      if (saved?.data === data && saved?.fulfilledTimeStamp === fulfilledTimeStamp) continue;

      responseCache
        .saveResponse(sessionId, cacheKey, { endpointName, originalArgs, data, fulfilledTimeStamp })
        .catch(console.warn);
    }
  }

  function restoreMissingQueries(queries: Queries): void {
    const missingEntries = responseCache
      .listEntries()
      .filter(({ cacheKey }) => !(cacheKey in queries));
    if (missingEntries.length === 0) return;

    const savedQueries = Object.fromEntries(
      missingEntries.map(({ cacheKey, response }) => [
        cacheKey,
        buildFulfilledQuery(cacheKey, response),
      ]),
    );
    store.dispatch(restoreQueries({ ...store.getState().api, queries: savedQueries }));
  }

  let syncedQueries: Queries | undefined;
  function syncQueries(): void {
    const { queries } = store.getState().api;
    const session = sessionStore.getSession();
    if (!session || queries === syncedQueries) return;

    syncedQueries = queries;
    saveNewResponses(queries, session.id);
    restoreMissingQueries(queries);
  }

  syncQueries();
  return store.subscribe(syncQueries);
}

/** Removes every response. Mounted queries then fetch again. */
export function clearCachedResponses(): AppThunk {
  return async (dispatch, _getState, { responseCache }) => {
    const storageRemoval = responseCache.clearResponses();
    dispatch(api.util.resetApiState());
    await storageRemoval;
  };
}

/**
 * Replaces each response with the result of `rewriteResponse`, where null removes it. Mounted
 * queries then fetch again, and responses that were in flight are discarded.
 */
export function rewriteCachedResponses(
  rewriteResponse: (response: CachedResponse) => CachedResponse | null,
): AppThunk {
  return async (dispatch, _getState, { responseCache, sessionStore }) => {
    const session = sessionStore.getSession();
    if (!session) return;

    const storageWrites = responseCache.listEntries().map(async ({ cacheKey, response }) => {
      const newResponse = rewriteResponse(response);
      if (!newResponse) {
        await responseCache.removeResponse(cacheKey);
      } else if (newResponse !== response) {
        await responseCache.saveResponse(session.id, cacheKey, newResponse);
      }
    });
    // `startCacheSync` refills the emptied store from `responseCache`.
    dispatch(api.util.resetApiState());
    await Promise.all(storageWrites);
  };
}
