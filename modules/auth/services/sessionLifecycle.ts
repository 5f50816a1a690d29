import type { SignInResult } from '@balam/contract/auth';
import { clearCachedResponses } from '@/common/services/cacheSync';
import { SESSION_STORAGE_KEYS, STORAGE_KEYS } from '@/common/services/storageKeys';
import type { AppThunk } from '@/common/services/thunks';
import { queueRevocation } from './revocationQueue';
import { countEndedSession, updateSessionState, type SignInReason } from './sessionSlice';

interface SessionEnding {
  signInReason?: SignInReason | null;
  isSameParentContinuing?: boolean;
}

function clearLocalData(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await Promise.all([
      dispatch(clearCachedResponses()),
      services.keyValueStorage.multiRemove(SESSION_STORAGE_KEYS),
      services.pushChannel.dismissNotifications(),
    ]);
  };
}

/** The only way a session ends. Deletes the parent's local data and stops their pushes. */
export function endSession({
  signInReason = null,
  isSameParentContinuing,
}: SessionEnding = {}): AppThunk {
  return async (dispatch, _getState, { sessionStore, services }) => {
    const session = sessionStore.getSession();
    dispatch(
      updateSessionState({
        status: 'signedOut',
        phone: '',
        isBiometricEnabled: false,
        signInReason,
      }),
    );
    if (!session) return dispatch(clearLocalData());

    try {
      await queueRevocation(services.secureStorage, session.refreshToken);
    } finally {
      await Promise.all([sessionStore.removeSession(), dispatch(clearLocalData())]);
    }
    dispatch(countEndedSession());
    if (isSameParentContinuing) return;
    // It can fail offline; the queued revocation then stops the pushes on the server.
    await services.pushChannel.unregister().catch(() => undefined);
  };
}

/** Rejects, and removes nothing, when the phone's storage cannot be read. */
export function restoreSession(): AppThunk {
  return async (
    dispatch,
    _getState,
    { sessionStore, responseCache, services: { keyValueStorage } },
  ) => {
    const [session, installationMarker] = await Promise.all([
      sessionStore.loadSession(),
      keyValueStorage.getItem(STORAGE_KEYS.installationMarker),
    ]);

    // The iOS keychain survives a reinstall, and the marker does not.
    if (!session || installationMarker === null) return dispatch(endSession());

    const { id, phone, isBiometricEnabled } = session;
    await responseCache.loadResponses(id).catch(() => responseCache.clearResponses());
    dispatch(
      updateSessionState({
        status: isBiometricEnabled ? 'locked' : 'active',
        phone,
        isBiometricEnabled,
      }),
    );
  };
}

/** Replaces a locked session, if there is one. Its own parent keeps the lock and skips the offer. */
export function startSession({ parent, ...tokens }: SignInResult): AppThunk {
  return async (dispatch, _getState, { sessionStore, services }) => {
    const isSameParent = sessionStore.getSession()?.parentId === parent.id;
    await dispatch(endSession({ isSameParentContinuing: isSameParent }));

    const canUseBiometrics = await services.biometrics.isAvailable().catch(() => false);
    const details = { phone: parent.phone, isBiometricEnabled: canUseBiometrics && isSameParent };
    await sessionStore.saveSession({
      ...tokens,
      ...details,
      id: services.createUuid(),
      parentId: parent.id,
      refreshedAt: Date.now(),
    });
    await services.keyValueStorage.setItem(STORAGE_KEYS.installationMarker, '1');
    dispatch(
      updateSessionState({
        ...details,
        status: canUseBiometrics && !isSameParent ? 'biometricOffer' : 'active',
      }),
    );
  };
}

export function saveBiometricChoice(isBiometricEnabled: boolean): AppThunk {
  return async (dispatch, _getState, { sessionStore }) => {
    const session = sessionStore.getSession();
    if (!session) return;
    await sessionStore.updateSession(session.id, { isBiometricEnabled });
    dispatch(updateSessionState({ status: 'active', isBiometricEnabled }));
  };
}
