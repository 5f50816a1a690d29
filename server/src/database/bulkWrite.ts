import { sql, type Insertable, type UpdateObject } from 'kysely';
import type { Database } from './connection.ts';
import type { Tables } from './tables/index.ts';

/** Inserts `rows` with one statement. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  await database.insertInto(table).values(rows).execute();
}

/** Inserts `rows` with one statement; a row whose key exists overwrites only `updatedColumns`. */
export async function upsertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  updatedColumns: (keyof Tables[Table] & string)[],
): Promise<void> {
  if (rows.length === 0) return;
  const updates = Object.fromEntries(
    updatedColumns.map((column) => [column, sql`VALUES(${sql.ref(column)})`]),
  );
  await database
    .insertInto(table)
    .values(rows)
    .onDuplicateKeyUpdate(updates as UpdateObject<Tables, Table>)
    .execute();
}
