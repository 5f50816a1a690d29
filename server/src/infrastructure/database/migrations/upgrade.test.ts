import { readFileSync } from 'node:fs';
import { omit } from 'es-toolkit';
import { Migrator, sql } from 'kysely';
import { expect, inject } from 'vitest';
import * as records from '../../../../../tests/support/records.ts';
import { CHILD_URL, it as baseIt } from '../../../../../tests/support/server/fixtures.ts';
import { createTestServer } from '../../../../../tests/support/server/testServer.ts';
import { connectWithoutDeadlines } from '../connection.ts';
import { migrateDatabase } from '../migrator.ts';
import { MIGRATIONS } from './index.ts';

const DUMP_URL = new URL('../../../../../tests/support/server/database-1.0.0.sql', import.meta.url);
const LAST_MIGRATION_OF_1_0_0 = '006-school-life';
const STORED_ACCESS_TOKEN = 'fowVitFLsmWrsIyAdefBYlklwpX3l-41Ay7aIX3NiIM';
const STORED_REFRESH_TOKEN = 'TLYFSvpfKRDYKBq3DsiTS8krO7Myap8AVNrpxdZcxkI';

/** Creates a database as 1.0.0 left it. The global teardown drops it. */
async function createReleasedDatabase(otherDatabase) {
  const url = `${inject('databaseUrlPrefix')}_${crypto.randomUUID().slice(0, 8)}`;
  await sql`CREATE DATABASE ${sql.id(new URL(url).pathname.slice(1))}`.execute(otherDatabase);

  const database = connectWithoutDeadlines(url);
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: database, provider }).migrateTo(LAST_MIGRATION_OF_1_0_0);
  await database.connection().execute(async (connection) => {
    await sql`SET foreign_key_checks = 0`.execute(connection);
    for (const statement of readFileSync(DUMP_URL, 'utf8').match(/^INSERT .*/gm)) {
      await sql.raw(statement).execute(connection);
    }
    await sql`SET foreign_key_checks = 1`.execute(connection);
  });
  return database;
}

/** Maps the name of each table to the rows of its `buildQuery`. */
async function queryEachTable(database, buildQuery) {
  const rowsByTable = {};
  for (const { name } of await database.introspection.getTables()) {
    rowsByTable[name] = (await buildQuery(sql.table(name)).execute(database)).rows;
  }
  return rowsByTable;
}

function readRows(database) {
  return queryEachTable(database, (table) => sql`SELECT * FROM ${table}`);
}

function readSchema(database) {
  return queryEachTable(database, (table) => sql`SHOW CREATE TABLE ${table}`);
}

/** Interrupts the migration after each statement that it has not run before, and runs it again. */
async function applyWithInterruptions(database, migration) {
  const interruption = new Error('Interrupted');
  const executedStatements = new Set();
  let statement;
  const interruptedDatabase = database.withPlugin({
    transformQuery({ node }) {
      statement = JSON.stringify(node);
      return node;
    },
    async transformResult({ result }) {
      if (executedStatements.has(statement)) return result;
      executedStatements.add(statement);
      throw interruption;
    },
  });

  while (true) {
    try {
      return await migration.up(interruptedDatabase);
    } catch (error) {
      if (error !== interruption) throw error;
    }
  }
}

const it = baseIt.extend('upgrade', async ({ database }, { onCleanup }) => {
  const upgradedDatabase = await createReleasedDatabase(database);
  const storedRows = await readRows(upgradedDatabase);
  await migrateDatabase(upgradedDatabase);
  const server = createTestServer(upgradedDatabase);
  onCleanup(async () => {
    await server.app.close();
    await upgradedDatabase.destroy();
  });
  return { storedRows, server, parent: server.createClient(STORED_ACCESS_TOKEN) };
});

it('starts from a row in every table', ({ upgrade: { storedRows } }) => {
  expect(Object.keys(storedRows).filter((table) => storedRows[table].length === 0)).toEqual([]);
});

it('keeps every stored value', async ({ upgrade: { storedRows, server } }) => {
  expect(await readRows(server.database)).toMatchObject(omit(storedRows, ['operatorOutbox']));
});

it('keeps one queued operator call for each subject', async ({
  upgrade: { storedRows, server },
}) => {
  const expectedSubjectIds = new Set(storedRows.operatorOutbox.map(({ subjectId }) => subjectId));

  const calls = await server.listRows('operatorOutbox');

  expect(calls.map(({ subjectId }) => subjectId).sort()).toEqual([...expectedSubjectIds].sort());
});

it("serves a stored session its child's balances and settings", async ({ upgrade: { parent } }) => {
  expect((await parent.getBody('/children')).items).toMatchObject([
    {
      balances: { wallet: 78_000, transport: 47_800 },
      lowBalanceThreshold: 45_000,
      notify: { spending: false, missedEntry: true },
      today: { durationMinutes: 372 },
    },
  ]);
});

it('lists every stored record', async ({ upgrade: { parent } }) => {
  const range = `from=${records.TODAY}&to=${records.TODAY}`;
  const expectedCounts = {
    [`${CHILD_URL}/transactions`]: 6,
    [`${CHILD_URL}/menu`]: 1,
    [`${CHILD_URL}/grades?${range}`]: 1,
    [`${CHILD_URL}/lessons?${range}`]: 1,
    [`${CHILD_URL}/homework?${range}`]: 1,
    [`${CHILD_URL}/library-loans`]: 1,
    '/notifications': 7,
    '/clubs': 1,
    '/bookings': 1,
    '/stories': 1,
  };

  const counts = {};
  for (const url of Object.keys(expectedCounts)) {
    counts[url] = (await parent.getBody(url)).items.length;
  }

  expect(counts).toEqual(expectedCounts);
});

it('refreshes a stored session', async ({ upgrade: { server } }) => {
  const { status } = await server.anonymous.post('/auth/refresh', {
    refreshToken: STORED_REFRESH_TOKEN,
  });

  expect(status).toBe(200);
});

it('sends every queued push', async ({ upgrade: { storedRows, server } }) => {
  await server.deliverDueRows();

  expect(server.sendPush.mock.calls.map(([push]) => push.data.id).sort()).toEqual(
    storedRows.pushOutbox.map(({ notificationId }) => notificationId).sort(),
  );
});

it('counts each stored transaction as a duplicate when it is sent again', async ({
  upgrade: { server },
}) => {
  const result = await server.postFeed('transactions', [
    records.buildPurchaseRecord(),
    records.buildPurchaseRecord({ id: 't1', price: 2000 }),
    records.buildTransitRecord(),
    records.buildTopUpRecord(),
    records.buildRefundRecord(),
    records.buildPurchaseRecord({ type: 'refusedPurchase', reason: 'banned' }),
    records.buildPurchaseRecord({ type: 'refusedPurchase', reason: 'insufficientFunds' }),
  ]);

  expect(result).toEqual({ acceptedCount: 0, duplicateCount: 7, rejections: [] });
});

it('reaches the same database when each new migration is interrupted and run again', async ({
  upgrade: { server },
  onTestFinished,
}) => {
  const database = await createReleasedDatabase(server.database);
  onTestFinished(() => database.destroy());

  for (const [name, migration] of Object.entries(MIGRATIONS)) {
    if (name > LAST_MIGRATION_OF_1_0_0) await applyWithInterruptions(database, migration);
  }

  expect(await readSchema(database)).toEqual(await readSchema(server.database));
  expect(await readRows(database)).toEqual(await readRows(server.database));
});
