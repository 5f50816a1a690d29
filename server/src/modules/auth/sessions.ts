import type { TokenPair } from '@balam/contract/auth';
import { ACCESS_TOKEN_LIFETIME_MINUTES } from '@balam/contract/limits';
import { addDays, addMinutes } from 'date-fns';
import type { ServerContext } from '../../infrastructure/context.ts';
import { insertRows, upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { hashText } from '../../infrastructure/hash.ts';
import { ApiError, UNAUTHORIZED } from '../../infrastructure/http/errors.ts';
import type { Session } from '../../infrastructure/http/session.ts';
import {
  deleteSession,
  deleteSuccessorTokens,
  findRefreshToken,
  findSession,
  insertSession,
  lockSession,
  updateSession,
  type RefreshTokenRow,
} from './sessionQueries.ts';
import {
  generateSecret,
  generateSuccessorToken,
  parseRefreshToken,
  type PresentedToken,
} from './tokens.ts';

/** Longer than the summer holiday, during which a parent has no reason to open the app. */
export const REFRESH_TOKEN_LIFETIME_DAYS = 365;

export async function createSession(
  transaction: DatabaseTransaction,
  parentId: number,
  now: Date,
): Promise<TokenPair> {
  const generation = 1;
  const accessToken = generateSecret();
  const refreshToken = generateSecret();
  const expiresAt = addDays(now, REFRESH_TOKEN_LIFETIME_DAYS);
  const sessionId = await insertSession(transaction, {
    parentId,
    generation,
    accessTokenHash: hashText(accessToken),
    refreshedAt: now,
  });
  await insertRows(transaction, 'refreshTokens', [
    { tokenHash: hashText(refreshToken), sessionId, generation, expiresAt },
  ]);
  return { accessToken, refreshToken };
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

/** Also extends the row of `rootToken`, through which every successor finds its session. */
async function issueTokens(
  transaction: DatabaseTransaction,
  rootToken: RefreshTokenRow,
  generation: number,
  now: Date,
): Promise<TokenPair> {
  const { sessionId } = rootToken;
  const accessToken = generateSecret();
  const refreshToken = generateSuccessorToken(rootToken.tokenHash, generation);
  const expiresAt = addDays(now, REFRESH_TOKEN_LIFETIME_DAYS);
  await updateSession(transaction, sessionId, {
    generation,
    accessTokenHash: hashText(accessToken),
    refreshedAt: now,
  });
  const tokenRows = [
    { tokenHash: rootToken.tokenHash, sessionId, generation: rootToken.generation, expiresAt },
    { tokenHash: hashText(refreshToken), sessionId, generation, expiresAt },
  ];
  await upsertRows(transaction, 'refreshTokens', tokenRows, ['expiresAt']);
  return { accessToken, refreshToken };
}

/**
 * A refresh token stays usable until its successor has been used, so a lost response signs no one
 * out. Presenting it after that indicates theft and revokes the session. A session keeps three
 * token rows: the root, the presented token and its successor.
 */
async function rotateTokens(
  transaction: DatabaseTransaction,
  rootToken: RefreshTokenRow,
  { tokenHash, generation = rootToken.generation }: PresentedToken,
  now: Date,
): Promise<TokenPair | null> {
  const session = await lockSession(transaction, rootToken.sessionId);
  if (!session) return null;

  const successorGeneration = generation + 1;
  if (successorGeneration < session.generation) {
    await deleteSession(transaction, rootToken.sessionId);
    return null;
  }

  const token = await findRefreshToken(transaction, tokenHash);
  if (!token || token.isReplaced || token.expiresAt <= now) return null;

  await deleteSuccessorTokens(transaction, rootToken, tokenHash);
  return issueTokens(transaction, rootToken, successorGeneration, now);
}

export async function refreshSession(
  { database, clock }: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const presentedToken = parseRefreshToken(refreshToken);
  const rootToken = await findRefreshToken(database, presentedToken.rootHash);
  if (!rootToken) throw new ApiError(UNAUTHORIZED);

  const tokenPair = await runTransaction(database, (transaction) =>
    rotateTokens(transaction, rootToken, presentedToken, clock.getNow()),
  );
  if (!tokenPair) throw new ApiError(UNAUTHORIZED);
  return tokenPair;
}

/** Accepts any refresh token that the session ever had. */
export async function revokeSession(
  { database }: ServerContext,
  refreshToken: string,
): Promise<void> {
  const rootToken = await findRefreshToken(database, parseRefreshToken(refreshToken).rootHash);
  if (rootToken) await deleteSession(database, rootToken.sessionId);
}
