import { sql } from 'kysely';
import { buildInCondition, buildKeyCondition } from '../database/conditions.ts';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables/index.ts';

export type Row = Record<string, unknown>;

export async function selectRowsByKey(
  database: Database,
  table: keyof Tables,
  keyColumns: string[],
  rows: Row[],
): Promise<Row[]> {
  const result =
    await sql<Row>`SELECT * FROM ${sql.table(table)} WHERE ${buildKeyCondition(keyColumns, rows)}`.execute(
      database,
    );
  return result.rows;
}

export async function deleteRowsByKey(
  database: Database,
  table: keyof Tables,
  keyColumns: string[],
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`DELETE FROM ${sql.table(table)} WHERE ${buildKeyCondition(keyColumns, rows)}`.execute(
    database,
  );
}

/** Returns those of `ids` that are the `id` of a row in `table`. */
export async function findKnownIds<Id>(
  database: Database,
  table: keyof Tables,
  ids: Id[],
): Promise<Set<Id>> {
  const { rows } = await sql<{ id: Id }>`
    SELECT id FROM ${sql.table(table)} WHERE ${buildInCondition('id', ids)}`.execute(database);
  return new Set(rows.map((row) => row.id));
}
