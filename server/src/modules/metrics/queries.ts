import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { OutboxTable } from '../../infrastructure/outbox/queries.ts';

interface ChannelBacklog {
  channel: string;
  rowCount: number;
  earliestDueAt: Date;
  maxAttemptCount: number;
}

export async function listChannelBacklogs(
  database: Database,
  table: OutboxTable,
): Promise<ChannelBacklog[]> {
  const { rows } = await sql<ChannelBacklog>`
    SELECT channel, COUNT(*) AS rowCount, MIN(dueAt) AS earliestDueAt,
      MAX(attemptCount) AS maxAttemptCount
    FROM ${sql.table(table)} GROUP BY channel`.execute(database);
  return rows;
}

export async function countSchoolsSyncedBefore(database: Database, instant: Date): Promise<number> {
  const { schoolCount } = await database
    .selectFrom('schools')
    .select(({ fn }) => fn.countAll<number>().as('schoolCount'))
    .where('syncedThrough', '<', instant)
    .executeTakeFirstOrThrow();
  return schoolCount;
}

export function summarizePendingTopUps(
  database: Database,
): Promise<{ topUpCount: number; earliestCreatedAt: Date | null }> {
  return database
    .selectFrom('topUps')
    .select(({ fn }) => [
      fn.countAll<number>().as('topUpCount'),
      fn.min('createdAt').as('earliestCreatedAt'),
    ])
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
}
