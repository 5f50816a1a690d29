import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  CHILD,
  OTHER_CHILD,
  SIBLING,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';
import { OTHER_PHONE, PHONE } from '../../../../tests/support/server/testServer.ts';

async function listChildIds(parent) {
  return (await parent.getBody('/children')).items.map((child) => child.id);
}

it('unlinks a child for the caller only', async ({ parent, otherParent }) => {
  await parent.delete(CHILD_URL);

  expect(await listChildIds(parent)).toEqual([SIBLING.id]);
  expect(await listChildIds(otherParent)).toEqual([CHILD.id]);
});

it('removes the inbox items and queued pushes about the child', async ({ server, parent }) => {
  await parent.put('/me/push-token', { platform: 'ios', token: 'token-1' });
  await server.postFeed('attendance', buildAttendanceRecord('in', '07:58'));

  await parent.delete(CHILD_URL);
  await server.deliverDueRows();

  expect(await parent.listNotificationTexts('entry')).toEqual([]);
  expect(server.sendPush).not.toHaveBeenCalled();
});

it('unlinks the adult whose phone the operator revokes, however it is written', async ({
  server,
  parent,
  otherParent,
}) => {
  await server.postFeed('link-revocations', { childId: CHILD.id, phone: '8 (912) 345-67-89' });

  expect(await listChildIds(parent)).toEqual([SIBLING.id]);
  expect(await listChildIds(otherParent)).toEqual([CHILD.id]);
});

it('leaves no link when a revocation coincides with linking', async ({ server, parent }) => {
  await Promise.all([
    parent.post('/children', OTHER_CHILD),
    server.postFeed('link-revocations', { childId: OTHER_CHILD.id, phone: PHONE }),
  ]);

  expect(await listChildIds(parent)).toEqual([CHILD.id, SIBLING.id]);
});

it('counts a resent revocation as a duplicate', async ({ server }) => {
  const record = { childId: CHILD.id, phone: PHONE };

  expect(await server.postFeed('link-revocations', [record, record])).toMatchObject({
    acceptedCount: 1,
    duplicateCount: 1,
  });
});

it.for([
  { childId: OTHER_CHILD.id, phone: PHONE },
  { childId: CHILD.id, phone: OTHER_PHONE },
])('accepts a revocation beside the stored %j', async (storedRevocation, { server }) => {
  await server.postFeed('link-revocations', storedRevocation);

  const result = await server.postFeed('link-revocations', { childId: CHILD.id, phone: PHONE });

  expect(result.acceptedCount).toBe(1);
});

it('rejects a revocation for an unknown child', async ({ server }) => {
  const result = await server.postFeed('link-revocations', { childId: 'child-9', phone: PHONE });

  expect(result.rejections).toMatchObject([{ code: 'UNKNOWN_REFERENCE' }]);
});

it("keeps the other parent's inbox items about the child", async ({
  server,
  parent,
  otherParent,
}) => {
  await server.postFeed('attendance', buildAttendanceRecord('in', '07:58'));

  await parent.delete(CHILD_URL);

  expect(await otherParent.listNotificationTexts('entry')).toHaveLength(1);
});

it('keeps the inbox items about another child', async ({ server, parent }) => {
  await parent.post('/children', OTHER_CHILD);
  await server.postFeed(
    'attendance',
    buildAttendanceRecord('in', '07:58', { childId: OTHER_CHILD.id }),
  );

  await parent.delete(CHILD_URL);

  expect(await parent.listNotificationTexts('entry')).toHaveLength(1);
});

it('lets an adult link again after the revocation is deleted', async ({ server, parent }) => {
  const revocation = { childId: CHILD.id, phone: PHONE };
  await server.postFeed('link-revocations', [revocation, { ...revocation, deleted: true }]);

  expect((await parent.post('/children', CHILD)).status).toBe(201);
});
