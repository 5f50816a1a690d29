import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from './connection.ts';
import type { Tables } from './tables/index.ts';

/** Every row must have the keys of the first. mysql2 expands the nested array into escaped tuples. */
function buildInsert(table: string, rows: Record<string, unknown>[]): RawBuilder<unknown> {
  const columns = Object.keys(rows[0] ?? {});
  const values = rows.map((row) => columns.map((column) => row[column]));
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  return sql`INSERT INTO ${sql.table(table)} (${columnList}) VALUES ${values}`;
}

/** Inserts `rows` with one statement. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  await buildInsert(table, rows).execute(database);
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
  await sql`${buildInsert(table, rows)} ON DUPLICATE KEY UPDATE ${sql.join(updates)}`.execute(
    database,
  );
}
