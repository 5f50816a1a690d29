import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type MigrationProvider } from 'kysely';
import { connectWithoutDeadlines, type Database } from './connection.ts';
import { MIGRATIONS } from './migrations/index.ts';

const provider: MigrationProvider = { getMigrations: () => Promise.resolve(MIGRATIONS) };

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
  return results.map((result) => result.migrationName);
}

/** Migrates on a pool of its own, because the server's pool would cut a long statement off. */
export async function migrateWithoutDeadlines(databaseUrl: string): Promise<string[]> {
  const database = connectWithoutDeadlines(databaseUrl);
  try {
    return await migrateDatabase(database);
  } finally {
    await database.destroy();
  }
}

/** Ignores the migrations of a newer version, so that this one keeps serving during an upgrade. */
export async function listPendingMigrations(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(database);
  return Object.keys(MIGRATIONS).filter((name) => !rows.some((row) => row.name === name));
}
