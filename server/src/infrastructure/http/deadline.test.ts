import { once } from 'node:events';
import { expect, vi } from 'vitest';
import { buildAttendanceRecord, CHILD } from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';
import {
  abandonRequest,
  fakeDeadlineTimers,
  listenOnLoopback,
} from '../../../../tests/support/server/openRequests.ts';
import { connectThroughProxy } from '../../../../tests/support/server/proxiedDatabase.ts';
import { countLockingReads, holdChildLock } from '../../../../tests/support/server/rowLocks.ts';
import { createTestServer, PHONE } from '../../../../tests/support/server/testServer.ts';
import { RESPONSE_TIMEOUT_MS } from './deadline.ts';

const ENTRY = buildAttendanceRecord('in', '07:58');
const UNAVAILABLE = {
  status: 503,
  headers: { 'retry-after': '2' },
  body: { code: 'DATABASE_UNAVAILABLE' },
};

it.for([
  ['a sign-in', ({ anonymous }) => anonymous.post('/auth/code', { phone: PHONE })],
  ["a parent's request", ({ createClient }) => createClient('token').get('/children')],
  ['a feed request', ({ operator }) => operator.post('/feed/attendance', ENTRY)],
])('answers %s with 503 and Retry-After while MySQL is down', async ([, sendRequest]) => {
  const { database, proxy } = await connectThroughProxy();

  proxy.close();

  expect(await sendRequest(createTestServer(database))).toMatchObject(UNAVAILABLE);
});

it("answers 503 when a child's lock is not released", async ({ server }) => {
  const { database } = await connectThroughProxy({ lockWaitSeconds: 1 });
  await holdChildLock(server.database);

  const response = await createTestServer(database).operator.post('/feed/attendance', ENTRY);

  expect(response).toMatchObject(UNAVAILABLE);
});

it('answers 503 at the deadline, and logs no URL when the work ends', async ({
  server,
  parent,
}) => {
  const { database } = await connectThroughProxy({ queryMs: 60_000, lockWaitSeconds: 60 });
  const { createClient, logLines } = createTestServer(database);
  const releaseLock = await holdChildLock(server.database);
  fakeDeadlineTimers();
  const response = createClient(parent.accessToken).patch(CHILD_URL, { lowBalanceThreshold: 100 });
  await expect.poll(() => countLockingReads(server.database)).toBe(1);

  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(await response).toMatchObject(UNAVAILABLE);
  await releaseLock();
  await expect.poll(() => logLines.join('')).toContain('finished after its deadline');
  expect(logLines.join('')).not.toContain(CHILD.id);
});

it('answers 408 to an upload that has not ended by the deadline', async ({ server }) => {
  const openRequest = await listenOnLoopback(server);
  fakeDeadlineTimers();
  const { reply, response } = await openRequest('/feed/attendance', '[', { byteCount: 100 });
  await expect.poll(() => reply.req.readableDidRead).toBe(true);

  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(await response).toMatchObject({ statusCode: 408, headers: { connection: 'close' } });
});

it('does not ingest a request whose client left while MySQL was stalled', async ({ server }) => {
  const { database, proxy } = await connectThroughProxy();
  const instance = createTestServer(database);
  const openRequest = await listenOnLoopback(instance);
  proxy.setStalled(true);
  const request = await openRequest('/feed/attendance', JSON.stringify(ENTRY));
  await expect.poll(proxy.countConnections).toBe(1);

  await abandonRequest(request);
  proxy.setStalled(false);

  await expect.poll(() => instance.logLines.join('')).toContain('abandoned');
  expect(await server.listRows('attendanceEvents')).toEqual([]);
});

it('does not run the handler of a request whose client has left', async ({ server }) => {
  const instance = server.createInstance();
  const runHandler = vi.fn(async () => 'done');
  const waitUntilClosed = vi.fn((_request, reply) => once(reply.raw, 'close'));
  instance.app.post(
    '/work',
    { config: { access: 'public' }, preValidation: waitUntilClosed },
    runHandler,
  );
  const openRequest = await listenOnLoopback(instance);
  const request = await openRequest('/work', '{}');
  await expect.poll(() => waitUntilClosed).toHaveBeenCalled();

  await abandonRequest(request);
  await instance.anonymous.get('/health');

  expect(runHandler).not.toHaveBeenCalled();
});
