import type { Insertable, Selectable, Updateable } from 'kysely';
import { deleteInBatches } from '../../infrastructure/database/batchedDeletion.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import type { Session } from '../../infrastructure/http/session.ts';

export type RefreshTokenRow = Selectable<Tables['refreshTokens']>;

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

export function deleteSessionsRefreshedBefore(
  database: Database,
  refreshedAt: Date,
): Promise<void> {
  return deleteInBatches(
    database.deleteFrom('sessions').where('refreshedAt', '<', refreshedAt).orderBy('refreshedAt'),
  );
}

export function deleteExpiredRefreshTokens(database: Database, now: Date): Promise<void> {
  return deleteInBatches(
    database.deleteFrom('refreshTokens').where('expiresAt', '<=', now).orderBy('expiresAt'),
  );
}

export function findRefreshToken(
  database: Database,
  tokenHash: Buffer,
): Promise<RefreshTokenRow | undefined> {
  return database
    .selectFrom('refreshTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

/** Deletes the tokens that were issued after `rootToken`, except the one with `keptTokenHash`. */
export async function deleteSuccessorTokens(
  database: Database,
  rootToken: RefreshTokenRow,
  keptTokenHash: Buffer,
): Promise<void> {
  await database
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', rootToken.sessionId)
    .where('generation', '>', rootToken.generation)
    .where('tokenHash', '<>', keptTokenHash)
    .execute();
}
