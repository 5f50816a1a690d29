import type { SignInResult } from '@balam/contract/auth';
import { api } from '@/common/services/api';
import type { AppThunk } from '@/common/services/thunks';
import { updateSessionState } from './sessionSlice';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { sessionStore }) => {
    if (await sessionStore.loadSession()) dispatch(updateSessionState({ status: 'active' }));
  };
}

export function startSession({ parent, ...tokens }: SignInResult): AppThunk {
  return async (dispatch, _getState, { sessionStore, services }) => {
    await sessionStore.saveSession({
      ...tokens,
      id: services.createUuid(),
      parentId: parent.id,
      isBiometricEnabled: false,
    });
    dispatch(updateSessionState({ status: 'active' }));
  };
}

export function endSession(): AppThunk {
  return async (dispatch, _getState, { sessionStore }) => {
    dispatch(updateSessionState({ status: 'signedOut' }));
    await sessionStore.removeSession();
    dispatch(api.util.resetApiState());
  };
}
