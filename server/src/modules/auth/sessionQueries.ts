import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import type { Session } from '../../infrastructure/http/session.ts';

export function findSession(
  database: Database,
  accessTokenHash: Buffer,
): Promise<Session | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('parents', 'parents.id', 'sessions.parentId')
    .select(['sessions.id', 'parentId', 'language', 'refreshedAt'])
    .where('accessTokenHash', '=', accessTokenHash)
    .executeTakeFirst();
}

export function lockSession(
  transaction: DatabaseTransaction,
  sessionId: number,
): Promise<{ generation: number } | undefined> {
  return transaction
    .selectFrom('sessions')
    .select('generation')
    .where('id', '=', sessionId)
    .forUpdate()
    .executeTakeFirst();
}

export async function insertSession(
  database: Database,
  session: Insertable<Tables['sessions']>,
): Promise<number> {
  const { insertId } = await database
    .insertInto('sessions')
    .values(session)
    .executeTakeFirstOrThrow();
  return Number(insertId);
}

export async function updateSession(
  database: Database,
  sessionId: number,
  changes: Updateable<Tables['sessions']>,
): Promise<void> {
  await database.updateTable('sessions').set(changes).where('id', '=', sessionId).execute();
}

/** Cascades to the session's refresh tokens and push token. */
export async function deleteSession(database: Database, sessionId: number): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteParentSessions(database: Database, parentId: number): Promise<void> {
  await database.deleteFrom('sessions').where('parentId', '=', parentId).execute();
}

export async function deleteSessionsRefreshedBefore(
  database: Database,
  refreshedAt: Date,
): Promise<void> {
  await database.deleteFrom('sessions').where('refreshedAt', '<', refreshedAt).execute();
}

export async function deleteExpiredRefreshTokens(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('refreshTokens').where('expiresAt', '<=', now).execute();
}

export function findRefreshToken(
  database: Database,
  tokenHash: Buffer,
): Promise<Selectable<Tables['refreshTokens']> | undefined> {
  return database
    .selectFrom('refreshTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function markRefreshTokensReplaced(
  database: Database,
  sessionId: number,
  generation: number,
): Promise<void> {
  await database
    .updateTable('refreshTokens')
    .set({ isReplaced: true })
    .where('sessionId', '=', sessionId)
    .where('generation', '=', generation)
    .execute();
}
