import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { createTestServer } from './testServer.ts';

async function getReadRowCount(connection) {
  const { rows } = await sql`SHOW SESSION STATUS LIKE 'Handler_read%'`.execute(connection);
  return sumBy(rows, ({ Value }) => Number(Value));
}

/**
 * Calls `callback` with an instance of `server` that uses one MySQL connection. The instance's
 * `countReadRows` resolves with the number of rows that MySQL read during an action. That includes
 * about 100 data dictionary rows for a table that has left MySQL's cache.
 */
export function runOnOneConnection(server, callback) {
  return server.database.connection().execute((connection) => {
    async function countReadRows(runAction) {
      const startCount = await getReadRowCount(connection);
      await runAction();
      return (await getReadRowCount(connection)) - startCount;
    }

    return callback({ ...createTestServer(connection), countReadRows });
  });
}
