import type { Club, ClubFilter } from '@balam/contract/clubs';
import type { Selectable } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';

const SEARCHED_COLUMNS = ['name', 'category', 'address'] as const;

/** Every word of `search` must occur in a searched column. The collation ignores case and ё. */
export function listClubs(
  database: Database,
  { search, category, age }: ClubFilter,
): Promise<Club[]> {
  let query = database
    .selectFrom('clubs')
    .select(['id', 'name', 'category', 'ageMin', 'ageMax', 'address', 'lat', 'lon', 'description'])
    .where('isDeleted', '=', 0);
  for (const word of search?.match(/\S+/g) ?? []) {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    query = query.where((builder) =>
      builder.or(SEARCHED_COLUMNS.map((column) => builder(column, 'like', pattern))),
    );
  }
  if (category) query = query.where('category', '=', category);
  if (age !== undefined) query = query.where('ageMin', '<=', age).where('ageMax', '>=', age);
  return query.orderBy('name').orderBy('id').execute();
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
