import type { Selectable, Updateable } from 'kysely';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';

export type TopUpRow = Selectable<Tables['topUps']>;

export function listTopUps(database: Database, topUpIds: string[]): Promise<TopUpRow[]> {
  return database
    .selectFrom('topUps')
    .selectAll()
    .where(buildInCondition('id', topUpIds))
    .execute();
}

export function findTopUpByKey(
  database: Database,
  parentId: number,
  idempotencyKey: string,
): Promise<TopUpRow | undefined> {
  return database
    .selectFrom('topUps')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

export function listPendingRows(database: Database, childId: string): Promise<TopUpRow[]> {
  return database
    .selectFrom('topUps')
    .selectAll()
    .where('childId', '=', childId)
    .where('status', '=', 'pending')
    .where('isDismissed', '=', 0)
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function updateTopUp(
  database: Database,
  topUpId: string,
  changes: Updateable<Tables['topUps']>,
): Promise<void> {
  await database.updateTable('topUps').set(changes).where('id', '=', topUpId).execute();
}

export function saveResults(database: Database, topUps: TopUpRow[]): Promise<void> {
  const rows = topUps.map(({ isDismissed, ...columns }) => columns);
  return upsertRows(database, 'topUps', rows, ['status', 'creditedAmount', 'failureReason']);
}
