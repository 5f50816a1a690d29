import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from './connection.ts';
import type { Tables } from './tables/index.ts';
import type { DatabaseTransaction } from './transaction.ts';

/** Every row must have the keys of the first. mysql2 expands the nested array into escaped tuples. */
function buildInsertTarget(table: string, rows: Record<string, unknown>[]): RawBuilder<unknown> {
  const columns = Object.keys(rows[0] ?? {});
  const values = rows.map((row) => columns.map((column) => row[column]));
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  return sql`INTO ${sql.table(table)} (${columnList}) VALUES ${values}`;
}

/** Inserts `rows` with one statement. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`INSERT ${buildInsertTarget(table, rows)}`.execute(database);
}

/** Inserts those of `rows` whose key is not stored, and returns their count. */
export async function insertMissingRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<number> {
  if (rows.length === 0) return 0;
  const { numAffectedRows } = await sql`INSERT IGNORE ${buildInsertTarget(table, rows)}`.execute(
    database,
  );
  return Number(numAffectedRows);
}

/** Inserts `rows` with one statement; a row whose key exists overwrites only `updatedColumns`. */
export async function upsertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  updatedColumns: (keyof Tables[Table] & string)[],
): Promise<void> {
  if (rows.length === 0) return;
  const updates = updatedColumns.map(
    (column) => sql`${sql.ref(column)} = VALUES(${sql.ref(column)})`,
  );
  await sql`INSERT ${buildInsertTarget(table, rows)} ON DUPLICATE KEY UPDATE ${sql.join(updates)}`.execute(
    database,
  );
}

/**
 * Locks the stored row with each key of `defaultRows`, and inserts the default where none exists.
 * `SELECT … FOR UPDATE` cannot lock a missing row, so this assigns `keyColumn` its own value.
 */
export function lockOrInsertRows<Table extends keyof Tables>(
  transaction: DatabaseTransaction,
  table: Table,
  keyColumn: keyof Tables[Table] & string,
  defaultRows: Insertable<Tables[Table]>[],
): Promise<void> {
  return upsertRows(transaction, table, defaultRows, [keyColumn]);
}
