import { range } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';
import { CHILD, CLUB, MENU_ITEM, OTHER_CHILD, SLOT } from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';
import {
  createOperatorConsumer,
  enqueueOperatorCall,
  MAX_CONCURRENT_CALLS_PER_CHILD,
} from './operatorOutbox.ts';
import { deleteOutboxRows } from './queries.ts';
import { OutboxWorker } from './worker.ts';

const SUBJECTS = {
  payment: ['topUps', { accountKind: 'wallet', amount: 30_000, status: 'pending' }],
  booking: ['bookings', { slotId: SLOT.id, status: 'cancelled' }],
};

function enqueueCall({ database, clock }, channel, subjectId) {
  return enqueueOperatorCall(database, channel, subjectId, clock.getNow());
}

async function enqueueSubjects(server, channel, childId, subjectCount) {
  const [table, columns] = SUBJECTS[channel];
  const createdAt = server.clock.getNow();
  const ids = range(subjectCount).map((index) => `${childId}/${index}`);
  await server.database
    .insertInto(table)
    .values(ids.map((id) => ({ ...columns, id, childId, createdAt })))
    .execute();
  for (const id of ids) await enqueueCall(server, channel, id);
}

/** Starts a worker whose calls hang until `finishCalls` gives them a result and stops it. */
function startHangingWorker(server, channel) {
  let resolveCalls;
  const result = new Promise((resolve) => (resolveCalls = resolve));
  const subjectIds = [];
  const consumer = createOperatorConsumer(channel, (_context, subjectId) => {
    subjectIds.push(subjectId);
    return result;
  });
  const worker = new OutboxWorker(consumer, server.context).start();

  function finishCalls(value) {
    resolveCalls(value);
    return worker.stop();
  }

  onTestFinished(() => finishCalls('done'));
  return { subjectIds, finishCalls, worker };
}

it('queues one call for a child whose ban is toggled while the operator fails', async ({
  server,
  parent,
}) => {
  await server.postFeed('menu-items', MENU_ITEM);
  server.operatorGateway.sendBans.mockRejectedValue(new Error('404'));

  for (const method of range(20).map((index) => (index % 2 ? 'DELETE' : 'PUT'))) {
    await parent.sendRequest(method, `${CHILD_URL}/bans/${MENU_ITEM.id}`);
    await server.deliverDueRows();
  }

  expect(await server.listRows('operatorOutbox')).toMatchObject([{ subjectId: CHILD.id }]);
});

it.for(Object.keys(SUBJECTS))(
  "makes another child's %s call behind 100 hanging ones of one child",
  async (channel, { server }) => {
    await server.postFeed('clubs', CLUB);
    await server.postFeed('club-slots', SLOT);
    await enqueueSubjects(server, channel, CHILD.id, 100);
    await enqueueSubjects(server, channel, OTHER_CHILD.id, 1);

    const { subjectIds } = startHangingWorker(server, channel);

    await expect.poll(() => subjectIds).not.toEqual([]);
    expect(subjectIds.map((id) => id.split('/')[0])).toEqual([
      ...Array(MAX_CONCURRENT_CALLS_PER_CHILD).fill(CHILD.id),
      OTHER_CHILD.id,
    ]);
  },
);

it("counts the hanging calls of a child's replaced rows against its limit", async ({ server }) => {
  const { subjectIds } = startHangingWorker(server, 'bans');
  for (const callCount of range(1, MAX_CONCURRENT_CALLS_PER_CHILD + 1)) {
    await enqueueCall(server, 'bans', CHILD.id);
    await expect.poll(() => subjectIds).toHaveLength(callCount);
  }

  await enqueueCall(server, 'bans', CHILD.id);
  await enqueueCall(server, 'bans', OTHER_CHILD.id);

  await expect.poll(() => subjectIds).toContain(OTHER_CHILD.id);
  expect(subjectIds).toHaveLength(MAX_CONCURRENT_CALLS_PER_CHILD + 1);
});

it.for([
  [14, 1],
  [16, 0],
  [31, 0],
])(
  'after a stall of %d s into a lease of 30 s, starts %d deliveries',
  async ([seconds, expectedCount], { server }) => {
    await enqueueCall(server, 'bans', CHILD.id);
    const deliverRow = vi.fn(async () => null);
    const consumer = {
      ...createOperatorConsumer('bans'),
      async loadDeliveries(_context, [rowId]) {
        server.clock.advanceBy({ seconds });
        return new Map([[rowId, deliverRow]]);
      },
    };

    await new OutboxWorker(consumer, server.context).start().stop();

    expect(deliverRow).toHaveBeenCalledTimes(expectedCount);
    expect(await server.listRows('operatorOutbox')).toHaveLength(1 - expectedCount);
  },
);

it('keeps the rows whose deliveries could not be loaded', async ({ server }) => {
  await enqueueCall(server, 'bans', CHILD.id);
  const consumer = {
    ...createOperatorConsumer('bans'),
    loadDeliveries: () => Promise.reject(new Error('Connection lost')),
  };

  await new OutboxWorker(consumer, server.context).start().stop();

  expect(await server.listRows('operatorOutbox')).toHaveLength(1);
});

it("does not end another worker's lease with a late retry", async ({ server }) => {
  await enqueueCall(server, 'bans', CHILD.id);
  const stalled = startHangingWorker(server, 'bans');
  const stalledWorkerExit = stalled.worker.stop();
  await expect.poll(() => stalled.subjectIds).toHaveLength(1);
  server.clock.advanceBy({ seconds: 31 });
  const current = startHangingWorker(server, 'bans');
  await expect.poll(() => current.subjectIds).toHaveLength(1);

  await Promise.all([stalled.finishCalls('retry'), stalledWorkerExit]);

  expect(await server.listRows('operatorOutbox')).toMatchObject([{ isLeased: 1 }]);
});

it('deletes finished rows while another transaction locks a queued one', async ({ server }) => {
  for (const index of range(50)) await enqueueCall(server, 'bans', `child-${index}`);
  const rowIds = (await server.listRows('operatorOutbox')).map(({ id }) => id);

  await server.database.transaction().execute(async (transaction) => {
    await enqueueCall({ ...server, database: transaction }, 'bans', 'locked');
    await deleteOutboxRows(server.database, 'operatorOutbox', rowIds);
  });

  expect(await server.listRows('operatorOutbox')).toMatchObject([{ subjectId: 'locked' }]);
});
