import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { openDatabase } from '../../../dev/databases.ts';
import { CHILD, OTHER_CHILD, SCHOOL, SIBLING } from '../records.ts';
import { createControlGroup, readControlRows } from './controlGroup.ts';
import { createTestServer, OTHER_PHONE, PHONE } from './testServer.ts';

export const CHILD_URL = `/children/${CHILD.id}`;

export function getWorkerDatabaseUrl() {
  return `${inject('databaseUrlPrefix')}_${process.env.VITEST_POOL_ID}`;
}

async function deleteAllRows(database) {
  const { rows } = await sql`SELECT table_name AS name FROM information_schema.tables
    WHERE table_schema = DATABASE() AND table_name NOT LIKE 'kysely%'`.execute(database);
  await database.transaction().execute(async (transaction) => {
    await sql`SET foreign_key_checks = 0`.execute(transaction);
    for (const { name } of rows) await transaction.deleteFrom(name).execute();
    await sql`SET foreign_key_checks = 1`.execute(transaction);
  });
}

/**
 * `server` starts with SCHOOL, CHILD, OTHER_CHILD and the control group, and fails a test that
 * changes the control group. `parent` and `otherParent` are signed in, use English and have linked
 * CHILD; `parent` has also linked SIBLING.
 */
export const it = test
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
  .extend('database', { scope: 'worker' }, async ({}, { onCleanup }) => {
    const database = await openDatabase(getWorkerDatabaseUrl());
    onCleanup(() => database.destroy());
    return database;
  })
  .extend('server', async ({ database }, { onCleanup }) => {
    await deleteAllRows(database);
    const server = createTestServer(database);

    await server.postFeed('schools', SCHOOL);
    await server.postFeed('children', [CHILD, OTHER_CHILD]);
    await createControlGroup(server);
    server.controlRows = await readControlRows(database);
    onCleanup(async () => {
      server.app.server.closeAllConnections();
      await server.app.close();
      expect(await readControlRows(database)).toEqual(server.controlRows);
    });
    return server;
  })
  .extend('parent', async ({ server }) => {
    const parent = await server.signInParent(PHONE, [CHILD, SIBLING]);
    server.controlRows = await readControlRows(server.database);
    return parent;
  })
  .extend('otherParent', ({ server }) => server.signInParent(OTHER_PHONE, [CHILD]));

/** Calls `callback` with each index below `callCount`, concurrently. */
export function runConcurrently(callCount, callback) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => callback(index)));
}
