import { randomUUID } from 'node:crypto';
import type { Club } from '@balam/contract/clubs';
import type { Selectable } from 'kysely';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';

const CATALOG_ROW_ID = 1;

export function listClubs(database: Database): Promise<Club[]> {
  return database
    .selectFrom('clubs')
    .select(['id', 'name', 'category', 'ageMin', 'ageMax', 'address', 'lat', 'lon', 'description'])
    .where('isDeleted', '=', 0)
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** Returns null until the first change to a club. */
export async function findCatalogVersion(database: Database): Promise<string | null> {
  const row = await database.selectFrom('clubCatalog').select('version').executeTakeFirst();
  return row?.version ?? null;
}

export function changeCatalogVersion(transaction: DatabaseTransaction): Promise<void> {
  const row = { id: CATALOG_ROW_ID, version: randomUUID() };
  return upsertRows(transaction, 'clubCatalog', [row], ['version']);
}

export function findClub(
  database: Database,
  clubId: string,
): Promise<Selectable<Tables['clubs']> | undefined> {
  return database
    .selectFrom('clubs')
    .selectAll()
    .where('id', '=', clubId)
    .where('isDeleted', '=', 0)
    .executeTakeFirst();
}

export function listUpcomingSlots(
  database: Database,
  clubId: string,
  now: Date,
): Promise<Selectable<Tables['clubSlots']>[]> {
  return database
    .selectFrom('clubSlots')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('startsAt', '>', now)
    .where('isDeleted', '=', 0)
    .orderBy('startsAt')
    .execute();
}

export function lockSlot(
  transaction: DatabaseTransaction,
  slotId: string,
): Promise<Selectable<Tables['clubSlots']> | undefined> {
  return transaction
    .selectFrom('clubSlots')
    .selectAll()
    .where('id', '=', slotId)
    .where('isDeleted', '=', 0)
    .forUpdate()
    .executeTakeFirst();
}

export async function markClubSlotsDeleted(database: Database, clubIds: string[]): Promise<void> {
  await database
    .updateTable('clubSlots')
    .set({ isDeleted: true })
    .where(buildInCondition('clubId', clubIds))
    .execute();
}
