import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { api } from './api';
import type { ApiClient } from './apiClient';
import type { DeviceServices } from './deviceServices';
import type { ResponseCache } from './responseCache';
import type { SessionStore } from './sessionStore';

/** The extra argument of every thunk and of the base query. */
export interface ThunkDependencies {
  services: DeviceServices;
  sessionStore: SessionStore;
  responseCache: ResponseCache;
  apiClient: ApiClient;
}

export interface ApiState {
  api: ReturnType<typeof api.reducer>;
}

export type AppDispatch = ThunkDispatch<ApiState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  ApiState,
  ThunkDependencies,
  UnknownAction
>;
