import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import {
  buildAttendanceRecord,
  buildPurchaseRecord,
  buildTopUpRecord,
  CHILD,
  OTHER_CHILD,
} from '../../../../tests/support/records.ts';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { fakeDeadlineTimers } from '../../../../tests/support/server/openRequests.ts';
import { countLockingReads, holdChildLock } from '../../../../tests/support/server/rowLocks.ts';
import { FEED_STREAMS } from '../../features.ts';
import { DatabaseUnavailableError } from '../database/errors.ts';
import { GroupCommitter, MAX_CONCURRENT_GROUP_COUNT } from './groupCommitter.ts';

/** Submits each list of records at once. The stream answers each record with the record itself. */
function submitTogether(server, submissions, checkRecords) {
  const committer = new GroupCommitter(server.context);
  const ingestRecords = vi.fn(async (records, batch) => {
    await checkRecords?.(records, batch);
    return [...records];
  });
  const stream = { ingestRecords };

  function submitRecords(submission) {
    return committer.commitSubmission(
      stream,
      Array.isArray(submission) ? { records: submission } : submission,
    );
  }

  return {
    submitRecords,
    results: submissions.map(submitRecords),
    listCalls: () => ingestRecords.mock.calls.map(([records]) => records),
  };
}

it('commits concurrent requests with one call of the stream', async ({ server }) => {
  const { results, listCalls } = submitTogether(server, [['a'], ['b', 'c'], ['d']]);

  expect(await Promise.all(results)).toEqual([['a'], ['b', 'c'], ['d']]);
  expect(listCalls()).toEqual([['a', 'b', 'c', 'd']]);
});

it('limits a group to 1,000 records without splitting a request', async ({ server }) => {
  const requests = [600, 400, 300, 800].map((recordCount) => range(recordCount));
  const { results, listCalls } = submitTogether(server, requests);

  await Promise.all(results);

  const recordCounts = listCalls().map((records) => records.length);
  expect(new Set(recordCounts)).toEqual(new Set([1000, 300, 800]));
});

it('fails only the request that makes its group fail', async ({ server }) => {
  const { results } = submitTogether(server, [['a'], ['b'], ['bad'], ['c']], (records) => {
    if (records.includes('bad')) throw new Error('Stream failed');
  });

  expect(await Promise.allSettled(results)).toMatchObject([
    { value: ['a'] },
    { value: ['b'] },
    { reason: { message: 'Stream failed' } },
    { value: ['c'] },
  ]);
});

it('does not bisect a group that failed because MySQL is unavailable', async ({ server }) => {
  const { results, listCalls } = submitTogether(server, [['a'], ['b'], ['c']], () => {
    throw new DatabaseUnavailableError();
  });

  expect(await Promise.allSettled(results)).toMatchObject(Array(3).fill({ status: 'rejected' }));
  expect(listCalls()).toHaveLength(1);
});

it('leaves an abandoned request out of its group', async ({ server }) => {
  const abandoned = { records: ['c'], isAbandoned: () => true };
  const { results, listCalls } = submitTogether(server, [['a'], ['b'], abandoned, ['d']]);

  await Promise.allSettled(results);

  expect(listCalls()).toEqual([['a', 'b', 'd']]);
});

it('starts the next group while the previous one is blocked', async ({ server }) => {
  let laterOutcomes;
  const { results, submitRecords } = submitTogether(server, [['blocked']], async (records) => {
    if (records.includes('blocked')) laterOutcomes = await submitRecords(['b']);
  });

  await results[0];

  expect(laterOutcomes).toEqual(['b']);
});

it('forms one group of the requests that arrive while every slot is taken', async ({ server }) => {
  let releaseSlots;
  const release = new Promise((resolve) => (releaseSlots = resolve));
  const { results, submitRecords, listCalls } = submitTogether(server, [], () => release);
  for (const index of range(MAX_CONCURRENT_GROUP_COUNT)) {
    results.push(submitRecords([index]));
    await expect.poll(listCalls).toHaveLength(index + 1);
  }
  fakeDeadlineTimers();

  for (const record of ['a', 'b', 'c']) {
    results.push(submitRecords([record]));
    await vi.advanceTimersByTimeAsync(1000);
  }
  releaseSlots();
  await Promise.all(results);

  expect(listCalls().at(-1)).toEqual(['a', 'b', 'c']);
});

it('commits the rest of a group when one request meets a row lock', async ({ server }) => {
  const releaseLock = await holdChildLock(server.database);
  const { results } = submitTogether(
    server,
    [[CHILD.id], [OTHER_CHILD.id]],
    (ids, { transaction }) =>
      transaction.selectFrom('children').selectAll().where('id', '=', ids[0]).forUpdate().execute(),
  );

  await expect.poll(() => countLockingReads(server.database)).toBe(1);
  const firstResult = await Promise.race(results);
  await releaseLock();

  expect(firstResult).toEqual([OTHER_CHILD.id]);
  expect(await results[0]).toEqual([CHILD.id]);
});

it("commits another child's event while 50 requests wait for a locked child", async ({
  server,
}) => {
  const releaseLock = await holdChildLock(server.database);
  const blockedRequests = runConcurrently(50, (index) =>
    server.postFeed('attendance', buildAttendanceRecord('in', `08:${10 + index}`)),
  );
  await expect.poll(() => countLockingReads(server.database)).toBeGreaterThan(2);

  await server.postFeed(
    'attendance',
    buildAttendanceRecord('in', '07:58', { childId: OTHER_CHILD.id }),
  );

  expect(await server.listRows('attendanceEvents')).toMatchObject([{ childId: OTHER_CHILD.id }]);
  await releaseLock();
  expect(await blockedRequests).toMatchObject(Array(50).fill({ acceptedCount: 1 }));
});

it.for([
  [
    'attendance',
    (child, index) => buildAttendanceRecord('in', `08:${10 + index}`, { childId: child.id }),
  ],
  ['transactions', ({ cardNumber }, index) => buildPurchaseRecord({ id: `t${index}`, cardNumber })],
])(
  'commits the unblocked %s requests of a blocked group together',
  async ([name, buildRecord], { server }) => {
    const stream = FEED_STREAMS.find((candidate) => candidate.name === name);
    const committer = new GroupCommitter(server.context);
    const onCommit = vi.fn();
    server.context.events.on('feedBatchCommitted', onCommit);
    const releaseLock = await holdChildLock(server.database);

    const results = range(20).map((index) =>
      committer.commitSubmission(stream, {
        records: [buildRecord(index % 2 ? OTHER_CHILD : CHILD, index)],
      }),
    );
    await Promise.all(results.filter((_, index) => index % 2));

    expect(onCommit).toHaveBeenCalledOnce();
    await Promise.all([releaseLock(), ...results]);
  },
);

it('gives each concurrent request its own outcomes and indexes', async ({ server }) => {
  const unknownEvent = buildAttendanceRecord('in', '07:58', { childId: 'unknown' });
  const exit = buildAttendanceRecord('out', '14:10');
  const requests = [
    [unknownEvent],
    [exit, exit],
    [null, buildAttendanceRecord('in', '07:58'), unknownEvent],
  ];

  const results = await Promise.all(requests.map((body) => server.postFeed('attendance', body)));

  expect(results).toMatchObject([
    { acceptedCount: 0, duplicateCount: 0, rejections: [{ index: 0 }] },
    { acceptedCount: 1, duplicateCount: 1, rejections: [] },
    { acceptedCount: 1, duplicateCount: 0, rejections: [{ index: 0 }, { index: 2 }] },
  ]);
});

it('raises no low-balance alert when each concurrent request ends above the threshold', async ({
  server,
  parent,
}) => {
  await runConcurrently(20, (index) =>
    server.postFeed('transactions', [
      buildPurchaseRecord({ id: `purchase-${index}`, price: 45_000 }),
      buildTopUpRecord({ id: `top-up-${index}`, amount: 45_000 }),
    ]),
  );

  expect(await parent.listNotificationTexts('lowBalance')).toEqual([]);
});
