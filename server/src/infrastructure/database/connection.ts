import { CompiledQuery, Kysely, MysqlDialect, type MysqlPool } from 'kysely';
import { createPool, type ConnectionOptions } from 'mysql2';
import { addDeadlines } from './deadlinePool.ts';
import type { Tables } from './tables/index.ts';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

export const API_POOL_SIZE = 30;
export const BACKGROUND_POOL_SIZE = 10;
export const MAX_POOL_QUEUE_LENGTH = 2000;
const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 5000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const DEFAULT_LIMITS = {
  poolSize: API_POOL_SIZE,
  /** For a query's result, and for a free connection. */
  queryMs: 8000,
  lockWaitSeconds: 5,
  /** Shorter than `idleSessionSeconds`, so that the pool closes an idle connection before MySQL does. */
  idleConnectionMs: 10_000,
  /** MySQL then ends the session, which releases the locks of a frozen instance. */
  idleSessionSeconds: 15,
};

const SESSION_STATEMENTS = [
  // Writers lock rows and then read; under REPEATABLE READ they would read a stale snapshot.
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  "SET SESSION sql_mode = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY,NO_ENGINE_SUBSTITUTION'",
  // By default MySQL probes the index for each of up to 200 values of a list, which doubles a read's cost.
  'SET SESSION eq_range_index_dive_limit = 10',
];

export function buildConnectionOptions(databaseUrl: string): ConnectionOptions {
  return {
    uri: databaseUrl,
    charset: 'utf8mb4_unicode_520_ci',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    // This escaping is safe in every SQL mode, and leaves the many quotes of a JSON value unchanged.
    noBackslashEscapes: true,
    connectTimeout: CONNECT_TIMEOUT_MS,
    keepAliveInitialDelay: KEEP_ALIVE_DELAY_MS,
    // A password login without TLS needs the server's RSA key, which is safe to fetch on loopback.
    allowPublicKeyRetrieval: LOOPBACK_HOSTS.includes(new URL(databaseUrl).hostname),
  };
}

/** `openPool` runs at the first query, because `destroy` ends only a pool that was used. */
function createDatabase(openPool: () => MysqlPool, sessionStatements: string[]): Database {
  return new Kysely<Tables>({
    dialect: new MysqlDialect({
      pool: () => Promise.resolve(openPool()),
      onCreateConnection: async (connection) => {
        for (const statement of sessionStatements) {
          await connection.executeQuery(CompiledQuery.raw(statement));
        }
      },
    }),
  });
}

/** Creates the server's pool, in which every wait has a deadline. */
export function connectDatabase(
  databaseUrl: string,
  limitOverrides?: Partial<typeof DEFAULT_LIMITS>,
): Database {
  const { poolSize, queryMs, lockWaitSeconds, idleConnectionMs, idleSessionSeconds } = {
    ...DEFAULT_LIMITS,
    ...limitOverrides,
  };
  const poolOptions = {
    ...buildConnectionOptions(databaseUrl),
    connectionLimit: poolSize,
    queueLimit: MAX_POOL_QUEUE_LENGTH,
    // mysql2 applies `idleTimeout` only when `maxIdle` is below `connectionLimit`.
    maxIdle: poolSize - 1,
    idleTimeout: idleConnectionMs,
  };
  return createDatabase(
    () => addDeadlines(createPool(poolOptions), queryMs),
    [
      ...SESSION_STATEMENTS,
      // MariaDB has no `max_execution_time`, and skips the version comment.
      `SET SESSION innodb_lock_wait_timeout = ${lockWaitSeconds}, lock_wait_timeout = ${lockWaitSeconds},
      wait_timeout = ${idleSessionSeconds}, net_read_timeout = ${idleSessionSeconds},
      net_write_timeout = ${idleSessionSeconds} /*!80000 , max_execution_time = ${queryMs} */`,
    ],
  );
}

/** Creates a pool for migrations, whose statements can run for hours. */
export function connectWithoutDeadlines(databaseUrl: string): Database {
  return createDatabase(() => createPool(buildConnectionOptions(databaseUrl)), SESSION_STATEMENTS);
}
