import type { Page } from '@balam/contract/route';
import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from './apiRequest';
import { setIsAppOutdated, setIsOffline } from './connectionSlice';
import type { RequestError } from './requestError';
import type { ThunkDependencies } from './thunks';

export const CACHE_TAGS = [
  'Children',
  'Attendance',
  'Money',
  'Notifications',
  'Menu',
  'Diary',
  'Library',
  'Clubs',
  'Bookings',
  'Stories',
] as const;
export type CacheTag = (typeof CACHE_TAGS)[number];

/**
 * The part of a query hook's result that screens use. It omits `data`, which keeps the previous
 * child's response after the argument changes.
 */
export interface QueryResult<Data> {
  currentData?: Data;
  /** When `currentData` arrived from the server, also after a restart. */
  fulfilledTimeStamp?: number;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

export type Cursor = string | null;

export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

const sendQueryRequest: BaseQueryFn<ApiRequest, unknown, RequestError> = async (
  request,
  { dispatch, extra },
) => {
  const result = await (extra as ThunkDependencies).apiClient.sendRequest(request);
  const isUnreachable = result.error?.code === 'UNREACHABLE';
  dispatch(setIsOffline(isUnreachable));
  if (!result.error) return result;

  if (result.error.code === 'APP_OUTDATED') dispatch(setIsAppOutdated(true));
  const isOutcomeUnknown = isUnreachable && request.method !== 'GET' && !request.isPublic;
  return { error: { ...result.error, isOutcomeUnknown } };
};

export type CacheState = CombinedState<EndpointDefinitions, CacheTag, 'api'>;

/** Merges `queries` into the cache. Unlike an upsert, it keeps their original timestamps. */
export const restoreQueries = createAction<CacheState>('cache/restoreQueries');

/** Each feature injects its own endpoints. */
export const api = createApi({
  baseQuery: sendQueryRequest,
  tagTypes: CACHE_TAGS,
  // By default a push's invalidation would wait for every unrelated request to finish.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) => (restoreQueries.match(action) ? action.payload : undefined),
  endpoints: () => ({}),
});
