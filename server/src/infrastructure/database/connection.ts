import { CompiledQuery, Kysely, MysqlDialect } from 'kysely';
import { createPool, type ConnectionOptions } from 'mysql2';
import type { Tables } from './tables/index.ts';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 40;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const SESSION_STATEMENTS = [
  // Writers lock rows and then read; under REPEATABLE READ they would read a stale snapshot.
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // Excludes NO_BACKSLASH_ESCAPES, under which the driver's escaping of values is unsafe.
  "SET SESSION sql_mode = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY,NO_ENGINE_SUBSTITUTION'",
];

export function buildConnectionOptions(databaseUrl: string): ConnectionOptions {
  return {
    uri: databaseUrl,
    charset: 'utf8mb4_unicode_520_ci',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    // A password login without TLS needs the server's RSA key, which is safe to fetch on loopback.
    allowPublicKeyRetrieval: LOOPBACK_HOSTS.includes(new URL(databaseUrl).hostname),
  };
}

export function connectDatabase(databaseUrl: string): Database {
  return new Kysely<Tables>({
    dialect: new MysqlDialect({
      pool: createPool({ ...buildConnectionOptions(databaseUrl), connectionLimit: POOL_SIZE }),
      onCreateConnection: async (connection) => {
        for (const statement of SESSION_STATEMENTS) {
          await connection.executeQuery(CompiledQuery.raw(statement));
        }
      },
    }),
  });
}
