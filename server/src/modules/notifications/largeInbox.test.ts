import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { CHILD, NOW, OTHER_CHILD } from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { runOnOneConnection } from '../../../../tests/support/server/rowReads.ts';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';

const ITEM_COUNT = 10_000;

function buildItemId(index) {
  return `00000000-0000-7000-8000-${String(index).padStart(12, '0')}`;
}

async function fillInbox(server, isRead) {
  const [{ id: parentId }] = await server.listRows('parents');
  const item = {
    parentId,
    isRead,
    childId: CHILD.id,
    detailsJson: JSON.stringify({ type: 'entry', at: NOW }),
    createdAt: new Date(NOW),
  };
  const rows = range(ITEM_COUNT).map((index) => ({ ...item, id: buildItemId(index) }));
  await insertRows(server.database, 'notifications', rows);
}

/** Returns the most rows that MySQL read for any of `requests`. */
function findMaxReadRowCount(server, parent, requests) {
  return runOnOneConnection(server, async ({ createClient, countReadRows }) => {
    const client = createClient(parent.accessToken);
    const rowCounts = [];
    for (const request of requests) {
      const rowCount = await countReadRows(async () => {
        expect((await client.sendRequest(...request)).status).toBeLessThan(300);
      });
      rowCounts.push(rowCount);
    }
    return Math.max(...rowCounts);
  });
}

it('stops the unread count at 1,000', async ({ server, parent }) => {
  await fillInbox(server, false);

  expect(await parent.getBody('/notifications/unread-count')).toEqual({ unreadCount: 1000 });
});

it('does not read all of an unread inbox', async ({ server, parent }) => {
  await fillInbox(server, false);

  const rowCount = await findMaxReadRowCount(server, parent, [
    ['GET', '/notifications/unread-count'],
    ['GET', '/notifications'],
  ]);

  expect(rowCount).toBeLessThan(2500);
});

it('does not read all of an inbox that is read', async ({ server, parent }) => {
  await parent.post('/children', OTHER_CHILD);
  await fillInbox(server, true);
  const cursor = Buffer.from(JSON.stringify(buildItemId(100))).toString('base64url');

  const rowCount = await findMaxReadRowCount(server, parent, [
    ['GET', '/notifications/unread-count'],
    ['GET', '/notifications'],
    ['GET', `/notifications?cursor=${cursor}`],
    ['POST', '/notifications/read', { ids: [buildItemId(1)] }],
    ['POST', '/notifications/read-all', { newestId: buildItemId(ITEM_COUNT) }],
    ['DELETE', `/children/${OTHER_CHILD.id}`],
  ]);

  expect(rowCount).toBeLessThan(ITEM_COUNT / 10);
});
