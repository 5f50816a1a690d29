import { buildInCondition, buildKeyCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { PAGE_QUERY_LIMIT } from '../../infrastructure/http/pagination.ts';
import type { InstantRange } from '../../infrastructure/schoolTime.ts';
import type { LinkKey } from '../children/access.ts';

export type LedgerEntry = Tables['transactions'];
export type Account = Tables['accounts'];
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

/** Returns the purchases in `range`, oldest first. */
export function listPurchases(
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
    .where('type', '=', 'purchase')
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

/** Maps each stored id among `entryIds` to its content hash. */
export async function findContentHashes(
  database: Database,
  entryIds: string[],
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('transactions')
    .select(['id', 'contentHash'])
    .where(buildInCondition('id', entryIds))
    .execute();
  return new Map(rows.map((row) => [row.id, row.contentHash]));
}

export function listAccounts(database: Database, childIds: string[]): Promise<Account[]> {
  return database
    .selectFrom('accounts')
    .selectAll()
    .where(buildInCondition('childId', childIds))
    .execute();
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

export async function getWalletBalance(database: Database, childId: string): Promise<number> {
  const { balance } = await database
    .selectFrom('accounts')
    .select('balance')
    .where('childId', '=', childId)
    .where('kind', '=', 'wallet')
    .executeTakeFirstOrThrow();
  return balance;
}

export async function setLowBalanceAlerted(
  database: Database,
  links: LinkKey[],
  isLowBalanceAlerted: boolean,
): Promise<void> {
  if (links.length === 0) return;
  await database
    .updateTable('parentChildren')
    .set({ isLowBalanceAlerted })
    .where(buildKeyCondition(['childId', 'parentId'], links))
    .execute();
}
