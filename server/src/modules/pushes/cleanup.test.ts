import { expect } from 'vitest';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { DELETION_BATCH_SIZE } from '../../infrastructure/database/batchedDeletion.ts';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';

it('deletes more expired pushes than one statement takes, and no current one', async ({
  server,
}) => {
  const row = { channel: 'ios', sessionId: 1, parentId: 1, notificationId: 'n1' };
  await insertRows(server.database, 'pushOutbox', [
    ...Array(DELETION_BATCH_SIZE + 1).fill({ ...row, dueAt: new Date('2025-03-01') }),
    { ...row, dueAt: server.clock.getNow() },
  ]);

  await server.runJob('delete-expired-pushes');

  expect(await server.listRows('pushOutbox')).toMatchObject([{ dueAt: server.clock.getNow() }]);
});
