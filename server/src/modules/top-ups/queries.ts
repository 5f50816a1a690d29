import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';

export type TopUpRow = Tables['topUps'];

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

export function listPendingTopUps(database: Database, childId: string): Promise<TopUpRow[]> {
  return database
    .selectFrom('topUps')
    .selectAll()
    .where('childId', '=', childId)
    .where('status', '=', 'pending')
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function updateTopUp(
  database: Database,
  topUpId: string,
  changes: Partial<TopUpRow>,
): Promise<void> {
  await database.updateTable('topUps').set(changes).where('id', '=', topUpId).execute();
}
