import {
  buildConnectionOptions,
  connectDatabase,
  type Database,
} from '@balam/server/infrastructure/database/connection';
import { migrateWithoutDeadlines } from '@balam/server/infrastructure/database/migrator';
import {
  databaseEnvironmentSchema,
  readEnvironment,
} from '@balam/server/infrastructure/environment';
import { config as loadDotenv } from 'dotenv';
import { createConnection, type Connection, type RowDataPacket } from 'mysql2/promise';
import { SetupError } from './setupError.ts';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/balam_dev';

/** Returns `DATABASE_URL` from the environment or `.env`, with `nameSuffix` after its database name. */
export function getDatabaseUrl(nameSuffix = ''): string {
  loadDotenv({ quiet: true });
  process.env.DATABASE_URL ??= DEFAULT_DATABASE_URL;
  const url = new URL(readEnvironment(databaseEnvironmentSchema).DATABASE_URL);
  url.pathname += nameSuffix;
  return url.href;
}

async function runOnServer(
  databaseUrl: string,
  callback: (connection: Connection, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/';

  let connection: Connection | undefined;
  try {
    connection = await createConnection(buildConnectionOptions(url.href));
    await callback(connection, databaseName);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use MySQL at ${url.host} as "${url.username}": ${message || code}\n` +
        'Start MySQL and set DATABASE_URL=mysql://user:password@host:port/database in the ' +
        `environment or in .env. The account needs all privileges on ${databaseName}.`,
    );
  } finally {
    await connection?.end();
  }
}

/** Creates the database if it is missing, migrates it and connects to it. */
export async function openDatabase(
  databaseUrl: string,
  checkBeforeMigration?: (database: Database) => Promise<void>,
): Promise<Database> {
  await runOnServer(databaseUrl, (connection, name) =>
    connection.query('CREATE DATABASE IF NOT EXISTS ??', [name]),
  );
  const database = connectDatabase(databaseUrl);
  await checkBeforeMigration?.(database);
  await migrateWithoutDeadlines(databaseUrl);
  return database;
}

/** Drops every database whose name starts with the database name of `prefixUrl`. */
export async function dropDatabases(prefixUrl: string): Promise<void> {
  await runOnServer(prefixUrl, async (connection, prefix) => {
    const [rows] = await connection.query<RowDataPacket[]>('SHOW DATABASES');
    for (const name of rows.map((row) => String(row.Database))) {
      if (name.startsWith(prefix)) await connection.query('DROP DATABASE ??', [name]);
    }
  });
}

/** Returns the URL of a database that does not exist yet, such as `balam_dev_test_1a2b3c4d`. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  return getDatabaseUrl(`_${purpose}_${crypto.randomUUID().slice(0, 8)}`);
}
