import type { MysqlPool, MysqlPoolConnection } from 'kysely';
import type { Pool, PoolConnection, QueryError } from 'mysql2';
import { DatabaseUnavailableError, LockUnavailableError } from './errors.ts';

const LOCK_ERROR_CODES = ['ER_LOCK_WAIT_TIMEOUT', 'ER_LOCK_NOWAIT'];
const OUTAGE_ERROR_CODES = [
  'ER_QUERY_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
  'ER_CLIENT_INTERACTION_TIMEOUT',
  // After a failover, only a new connection reaches the writable server.
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_READ_ONLY_MODE',
];

function handleQueryError(connection: PoolConnection, cause: QueryError): Error {
  if (LOCK_ERROR_CODES.includes(cause.code)) {
    return new LockUnavailableError('Another transaction holds a required lock', { cause });
  }
  if (!cause.fatal && !OUTAGE_ERROR_CODES.includes(cause.code)) return cause;

  connection.destroy();
  return new DatabaseUnavailableError('MySQL did not complete the query', { cause });
}

function addQueryDeadline(connection: PoolConnection, timeoutMs: number): MysqlPoolConnection {
  function runQuery(
    sql: string,
    values: unknown[],
    callback: (error: unknown, result?: unknown) => void,
  ): void {
    // mysql2's own `timeout` keeps the connection, and the rollback would queue behind the query.
    const timer = setTimeout(() => {
      connection.destroy();
      callback(new DatabaseUnavailableError(`MySQL did not answer within ${timeoutMs} ms`));
    }, timeoutMs);

    connection.query(sql, values, (error, result) => {
      clearTimeout(timer);
      callback(error && handleQueryError(connection, error), result);
    });
  }

  // The cast omits the overload for streamed results, which the server does not use.
  return { query: runQuery as MysqlPoolConnection['query'], release: () => connection.release() };
}

/**
 * Gives each query, and each wait for a connection, `timeoutMs` to finish. A timeout or an outage
 * rejects with a `DatabaseUnavailableError`.
 */
export function addDeadlines(pool: Pool, timeoutMs: number): MysqlPool {
  // Kysely initializes a session once for each object that it receives.
  const wrappers = new WeakMap<PoolConnection, MysqlPoolConnection>();
  pool.on('connection', (connection) => {
    wrappers.set(connection, addQueryDeadline(connection, timeoutMs));
  });

  function getConnection(callback: (error: unknown, wrapper?: MysqlPoolConnection) => void): void {
    let isExpired = false;
    const timer = setTimeout(() => {
      isExpired = true;
      callback(new DatabaseUnavailableError(`No MySQL connection was free within ${timeoutMs} ms`));
    }, timeoutMs);

    pool.getConnection((cause, connection) => {
      clearTimeout(timer);
      if (isExpired) connection?.release();
      else if (cause) callback(new DatabaseUnavailableError('Cannot connect to MySQL', { cause }));
      else callback(null, wrappers.get(connection));
    });
  }

  return { getConnection, end: (callback) => pool.end(callback) } as MysqlPool;
}
