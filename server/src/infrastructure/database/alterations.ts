import { sql, type Kysely } from 'kysely';

// Released migrations depend on these functions: add new ones, and change none.

/** A column or an index that an alteration adds, so its presence means that it has been applied. */
type Marker = { column: string } | { index: string };

async function hasMarker(
  database: Kysely<unknown>,
  table: string,
  marker: Marker,
): Promise<boolean> {
  const source =
    'column' in marker
      ? sql`information_schema.columns WHERE column_name = ${marker.column}`
      : sql`information_schema.statistics WHERE index_name = ${marker.index}`;
  const { rows } = await sql`SELECT 1 FROM ${source}
    AND table_schema = DATABASE() AND table_name = ${table}`.execute(database);
  return rows.length > 0;
}

/** Applies `changes` atomically unless `marker` exists, so an interrupted migration can run again. */
export async function alterTable(
  database: Kysely<unknown>,
  table: string,
  marker: Marker,
  changes: string,
): Promise<void> {
  if (await hasMarker(database, table, marker)) return;
  await sql`ALTER TABLE ${sql.table(table)} ${sql.raw(changes)}`.execute(database);
}

/** Drops the foreign keys from `table` to `referencedTable`, whose names the database generated. */
export async function dropForeignKeys(
  database: Kysely<unknown>,
  table: string,
  referencedTable: string,
): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    SELECT constraint_name AS name FROM information_schema.referential_constraints
    WHERE constraint_schema = DATABASE() AND table_name = ${table}
      AND referenced_table_name = ${referencedTable}`.execute(database);
  for (const { name } of rows) {
    await sql`ALTER TABLE ${sql.table(table)} DROP FOREIGN KEY ${sql.id(name)}`.execute(database);
  }
}
