import { randomBytes } from 'node:crypto';
import type { TokenPair } from '@balam/contract/auth';
import { ACCESS_TOKEN_LIFETIME_MINUTES } from '@balam/contract/limits';
import { addDays, addMinutes } from 'date-fns';
import type { ServerContext } from '../../infrastructure/context.ts';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { hashText } from '../../infrastructure/hash.ts';
import { ApiError, UNAUTHORIZED } from '../../infrastructure/http/errors.ts';
import type { Session } from '../../infrastructure/http/session.ts';
import {
  deleteSession,
  findRefreshToken,
  findSession,
  insertSession,
  lockSession,
  markRefreshTokensReplaced,
  updateSession,
} from './sessionQueries.ts';

export const REFRESH_TOKEN_LIFETIME_DAYS = 90;
const TOKEN_BYTE_COUNT = 32;

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

async function issueRefreshToken(
  transaction: DatabaseTransaction,
  sessionId: number,
  generation: number,
  now: Date,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addDays(now, REFRESH_TOKEN_LIFETIME_DAYS);
  await insertRows(transaction, 'refreshTokens', [
    { tokenHash: hashText(token), sessionId, generation, expiresAt },
  ]);
  return token;
}

export async function createSession(
  transaction: DatabaseTransaction,
  parentId: number,
  now: Date,
): Promise<TokenPair> {
  const generation = 1;
  const accessToken = generateToken();
  const sessionId = await insertSession(transaction, {
    parentId,
    generation,
    accessTokenHash: hashText(accessToken),
    refreshedAt: now,
  });
  return {
    accessToken,
    refreshToken: await issueRefreshToken(transaction, sessionId, generation, now),
  };
}

export async function authenticateSession(
  { database, clock }: ServerContext,
  accessToken: string,
): Promise<Session> {
  const session = await findSession(database, hashText(accessToken));
  if (
    !session ||
    addMinutes(session.refreshedAt, ACCESS_TOKEN_LIFETIME_MINUTES) <= clock.getNow()
  ) {
    throw new ApiError(UNAUTHORIZED);
  }
  return session;
}

/**
 * A refresh token stays usable until its successor has been used, so a lost response signs no one
 * out. Presenting it after that indicates theft and revokes the session.
 */
async function rotateTokens(
  transaction: DatabaseTransaction,
  sessionId: number,
  tokenHash: Buffer,
  now: Date,
): Promise<TokenPair | null> {
  const session = await lockSession(transaction, sessionId);
  const token = await findRefreshToken(transaction, tokenHash);
  if (!session || !token || token.isReplaced || token.expiresAt <= now) return null;

  const generation = token.generation + 1;
  if (generation < session.generation) {
    await deleteSession(transaction, sessionId);
    return null;
  }

  const accessToken = generateToken();
  await markRefreshTokensReplaced(transaction, sessionId, generation);
  await updateSession(transaction, sessionId, {
    generation,
    accessTokenHash: hashText(accessToken),
    refreshedAt: now,
  });
  return {
    accessToken,
    refreshToken: await issueRefreshToken(transaction, sessionId, generation, now),
  };
}

export async function refreshSession(
  { database, clock }: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const token = await findRefreshToken(database, hashText(refreshToken));
  if (!token) throw new ApiError(UNAUTHORIZED);

  const tokenPair = await runTransaction(database, (transaction) =>
    rotateTokens(transaction, token.sessionId, token.tokenHash, clock.getNow()),
  );
  if (!tokenPair) throw new ApiError(UNAUTHORIZED);
  return tokenPair;
}

export async function revokeSession(
  { database }: ServerContext,
  refreshToken: string,
): Promise<void> {
  const token = await findRefreshToken(database, hashText(refreshToken));
  if (token) await deleteSession(database, token.sessionId);
}
