import { z } from 'zod';
import type { SecureStorage } from '@/common/services/deviceServices';
import { SECURE_STORAGE_KEYS } from '@/common/services/storageKeys';
import type { AppThunk } from '@/common/services/thunks';
import { parseStoredJson } from '@/common/utils/parseStoredJson';
import { authApi } from './authApi';

const STORAGE_KEY = SECURE_STORAGE_KEYS.pendingRevocations;

async function readRefreshTokens(storage: SecureStorage): Promise<string[]> {
  return parseStoredJson(await storage.getItem(STORAGE_KEY), z.array(z.string())) ?? [];
}

function writeRefreshTokens(storage: SecureStorage, refreshTokens: string[]): Promise<void> {
  return refreshTokens.length === 0
    ? storage.removeItem(STORAGE_KEY)
    : storage.setItem(STORAGE_KEY, JSON.stringify(refreshTokens));
}

/** Keeps an ended session's refresh token until the server has revoked it. */
export async function queueRevocation(storage: SecureStorage, refreshToken: string): Promise<void> {
  // A queue that can never be decrypted must not keep the newest token out.
  const queuedTokens = await readRefreshTokens(storage).catch(() => []);
  await writeRefreshTokens(storage, [...queuedTokens, refreshToken]);
}

export function sendQueuedRevocations(): AppThunk {
  return async (dispatch, _getState, { services: { secureStorage } }) => {
    for (const refreshToken of await readRefreshTokens(secureStorage)) {
      await dispatch(
        authApi.endpoints.revokeSession.initiate(refreshToken, { track: false }),
      ).unwrap();
      const queuedTokens = await readRefreshTokens(secureStorage);
      await writeRefreshTokens(
        secureStorage,
        queuedTokens.filter((token) => token !== refreshToken),
      );
    }
  };
}
