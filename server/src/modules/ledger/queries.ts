import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { PAGE_QUERY_LIMIT } from '../../infrastructure/http/pagination.ts';
import type { InstantRange } from '../../infrastructure/schoolTime.ts';

export type LedgerEntry = Tables['transactions'];
export type Movement = Pick<LedgerEntry, 'kind' | 'accountKind' | 'amount'>;
export type DatedMovement = Movement & { occurredAt: Date };

interface EntryFilter {
  kind?: LedgerEntry['kind'];
  range?: InstantRange;
  before?: Pick<LedgerEntry, 'occurredAt' | 'id'>;
}

export function listEntryPage(
  database: Database,
  childId: string,
  { kind, range, before }: EntryFilter,
): Promise<LedgerEntry[]> {
  let query = database.selectFrom('transactions').selectAll().where('childId', '=', childId);
  if (kind) query = query.where('kind', '=', kind);
  if (range) {
    query = query.where('occurredAt', '>=', range.start).where('occurredAt', '<', range.end);
  }
  if (before) {
    query = query
      .where('occurredAt', '<=', before.occurredAt)
      .where((builder) => builder('occurredAt', '<', before.occurredAt).or('id', '<', before.id));
  }
  return query
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
}

/** Returns the entries in `range`, oldest first. */
export function listEntries(
  database: Database,
  childId: string,
  range: InstantRange,
): Promise<LedgerEntry[]> {
  return database
    .selectFrom('transactions')
    .selectAll()
    .where('childId', '=', childId)
    .where('occurredAt', '>=', range.start)
    .where('occurredAt', '<', range.end)
    .orderBy('occurredAt')
    .execute();
}

export function findEntry(
  database: Database,
  childId: string,
  entryId: string,
): Promise<LedgerEntry | undefined> {
  return database
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', entryId)
    .where('childId', '=', childId)
    .executeTakeFirst();
}

/** Maps each stored id among `entryIds` to its entry, whichever child it belongs to. */
export async function findEntriesById(
  database: Database,
  entryIds: string[],
): Promise<Map<string, LedgerEntry>> {
  const entries = await database
    .selectFrom('transactions')
    .selectAll()
    .where(buildInCondition('id', entryIds))
    .execute();
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export function listMovements(
  database: Database,
  childId: string,
  range: InstantRange,
): Promise<DatedMovement[]> {
  return database
    .selectFrom('transactions')
    .select(['occurredAt', 'kind', 'accountKind', 'amount'])
    .where('childId', '=', childId)
    .where('occurredAt', '>=', range.start)
    .where('occurredAt', '<', range.end)
    .execute();
}
