import { countBy, range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import {
  buildAttendanceRecord,
  buildHeartbeatRecord,
  OTHER_CHILD,
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';
import {
  abandonRequest,
  fakeDeadlineTimers,
  listenOnLoopback,
} from '../../../../tests/support/server/openRequests.ts';
import { countLockingReads, holdChildLock } from '../../../../tests/support/server/rowLocks.ts';
import { RESPONSE_TIMEOUT_MS } from '../http/deadline.ts';
import { ADMISSION_LIMITS } from './queues.ts';

const PATH = '/feed/attendance';
const ENTRY = buildAttendanceRecord('in', '07:58');
const OTHER_ENTRY = { ...ENTRY, childId: OTHER_CHILD.id };
const LARGE_BYTE_COUNT = 17_000;
const SLOT_COUNT = ADMISSION_LIMITS.large.maxActiveCount;

function buildLargeBody(record) {
  return JSON.stringify(record).padEnd(LARGE_BYTE_COUNT);
}

async function openLargeRequests(openRequest, requestCount, body) {
  const requests = [];
  while (requests.length < requestCount) {
    requests.push(await openRequest(PATH, body, { byteCount: LARGE_BYTE_COUNT }));
  }
  return requests;
}

it('answers 429 when the queue of large requests is full', async ({ server }) => {
  const openRequest = await listenOnLoopback(server);
  await openLargeRequests(openRequest, SLOT_COUNT + ADMISSION_LIMITS.large.maxWaitingCount, '[');

  const { response } = await openRequest(PATH, buildLargeBody(ENTRY));

  expect(await response).toMatchObject({ statusCode: 429, headers: { 'retry-after': '1' } });
});

it('answers 429 to the small requests that exceed their limit', async ({ server }) => {
  const { maxActiveCount } = ADMISSION_LIMITS.small;

  const responses = await Promise.all(
    range(maxActiveCount + 2).map(() => server.operator.post(PATH, { ...ENTRY, childId: 'none' })),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({ 200: maxActiveCount, 429: 2 });
});

it('takes a small request while uploads hold every large slot', async ({ server }) => {
  const openRequest = await listenOnLoopback(server);
  await openLargeRequests(openRequest, SLOT_COUNT, '[');

  expect(await server.postFeed('attendance', ENTRY)).toMatchObject({ acceptedCount: 1 });
});

it('frees the slot and the queue position of a client that disconnects', async ({ server }) => {
  const openRequest = await listenOnLoopback(server);
  const uploads = await openLargeRequests(openRequest, SLOT_COUNT + 1, '[');
  const { response } = await openRequest(PATH, buildLargeBody(ENTRY));

  await abandonRequest(uploads.at(-1));
  await abandonRequest(uploads[0]);

  expect(await response).toMatchObject({ statusCode: 200 });
});

it('keeps the slot of an abandoned batch until its transaction ends', async ({ server }) => {
  const openRequest = await listenOnLoopback(server);
  const releaseLock = await holdChildLock(server.database);
  const batches = await openLargeRequests(openRequest, SLOT_COUNT, buildLargeBody(ENTRY));
  await expect.poll(() => countLockingReads(server.database)).toBe(SLOT_COUNT);
  await Promise.all(batches.map(abandonRequest));

  const { reply, response } = await openRequest(PATH, buildLargeBody(OTHER_ENTRY));
  await server.anonymous.get('/health');

  expect(reply.req.readableDidRead).toBe(false);
  await releaseLock();
  expect(await response).toMatchObject({ statusCode: 200 });
});

it('restarts the deadline of a waiting request when another one commits', async ({ server }) => {
  const openRequest = await listenOnLoopback(server);
  const body = JSON.stringify(buildHeartbeatRecord('14:00'));
  fakeDeadlineTimers();
  const first = await openRequest('/feed/heartbeats', body, { byteCount: body.length + 1 });
  const second = await openRequest('/feed/heartbeats', body, { byteCount: body.length + 1 });
  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS - 1);
  first.request.end(' ');
  await first.response;

  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS - 1);
  second.request.end(' ');

  expect(await second.response).toMatchObject({ statusCode: 200 });
});

it('restarts the deadline of a slow request at each of its commits', async ({ server }) => {
  fakeDeadlineTimers();
  server.context.events.on('feedBatchCommitted', () =>
    vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS - 1),
  );

  const results = await Promise.all(
    range(2).map(() =>
      server.postFeed('heartbeats', Array(12).fill(buildHeartbeatRecord('14:00'))),
    ),
  );

  expect(results).toMatchObject([{ duplicateCount: 11 }, { duplicateCount: 12 }]);
});
