import { expect, onTestFinished } from 'vitest';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { connectThroughProxy } from '../../../../tests/support/server/proxiedDatabase.ts';
import { createTestServer } from '../../../../tests/support/server/testServer.ts';

const UNAVAILABLE = { status: 503, headers: { 'retry-after': '2' } };

async function startDiscardedTransaction(database) {
  const transaction = await database.startTransaction().execute();
  onTestFinished(() => transaction.rollback().execute());
  return transaction;
}

it('answers 200 when MySQL answers', async ({ server }) => {
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

it('answers 503 when MySQL is unreachable', async () => {
  const { database, proxy } = await connectThroughProxy();

  proxy.close();

  expect(await createTestServer(database).anonymous.get('/health')).toMatchObject(UNAVAILABLE);
});

it('answers 503 when MySQL is stalled', async () => {
  const { database, proxy } = await connectThroughProxy();
  const { anonymous } = createTestServer(database);
  await anonymous.get('/health');

  proxy.setStalled(true);

  expect(await anonymous.get('/health')).toMatchObject(UNAVAILABLE);
});

it('answers 503 and logs the name of a pending migration', async ({ database }) => {
  const transaction = await startDiscardedTransaction(database);
  await transaction.deleteFrom('kysely_migration').where('name', '=', '010-accounts').execute();
  const server = createTestServer(transaction);

  expect(await server.anonymous.get('/health')).toMatchObject(UNAVAILABLE);
  expect(server.logLines.join('')).toContain('Pending migrations: 010-accounts');
});

it("answers 200 after a newer version's migration", async ({ database }) => {
  const transaction = await startDiscardedTransaction(database);
  await transaction
    .insertInto('kysely_migration')
    .values({ name: '999-newer', timestamp: '2030-01-01' })
    .execute();

  expect((await createTestServer(transaction).anonymous.get('/health')).status).toBe(200);
});
