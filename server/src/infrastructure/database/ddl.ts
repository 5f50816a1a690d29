import { sql, type Kysely } from 'kysely';

// Released migrations depend on these definitions: add new ones, and change none.

export const IDENTIFIER = 'VARCHAR(64) COLLATE utf8mb4_bin';
export const UUID = 'VARCHAR(36) COLLATE utf8mb4_bin';

/** MySQL does not roll back DDL, so `IF NOT EXISTS` lets an interrupted migration run again. */
export async function createTable(
  database: Kysely<unknown>,
  name: string,
  definition: string,
): Promise<void> {
  await sql`CREATE TABLE IF NOT EXISTS ${sql.table(name)} (${sql.raw(definition)})
    ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci`.execute(database);
}
