import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { buildAttendanceRecord, buildInstant } from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { runOnOneConnection } from '../../../../tests/support/server/rowReads.ts';
import { DELETION_BATCH_SIZE } from '../../infrastructure/database/batchedDeletion.ts';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import { hashText } from '../../infrastructure/hash.ts';

const TABLES = ['signInCodes', 'sessions', 'refreshTokens', 'quotas'];
const ROW_COUNT = DELETION_BATCH_SIZE + 1;

/** Adds ROW_COUNT current rows to each of TABLES. */
async function storeCredentials({ database, clock }, parentId) {
  const now = clock.getNow();
  const expiresAt = new Date(now.getTime() + 1);
  const rowBuilders = {
    signInCodes: (hash) => ({ phoneHash: hash, sentAt: now }),
    sessions: (hash, id) => ({
      id,
      parentId,
      accessTokenHash: hash,
      generation: 1,
      refreshedAt: now,
    }),
    refreshTokens: (hash, id) => ({ tokenHash: hash, sessionId: id, generation: 1, expiresAt }),
    quotas: (hash) => ({ keyHash: hash, usageTimesJson: '[]', expiresAt }),
  };
  const { id: lastId } = await database.selectFrom('sessions').select('id').executeTakeFirst();
  const ids = range(lastId + 1, lastId + 1 + ROW_COUNT);
  for (const table of TABLES) {
    await insertRows(
      database,
      table,
      ids.map((id) => rowBuilders[table](hashText(String(id)), id)),
    );
  }
}

it('deletes expired credentials, also beyond one batch', async ({ server, parent }) => {
  await storeCredentials(server, parent.parent.id);
  server.clock.advanceBy({ days: 366 });

  await server.runJob('delete-expired-credentials');

  expect(await Promise.all(TABLES.map(server.listRows))).toEqual([[], [], [], []]);
});

it('does not read the credentials that are current', async ({ server, parent }) => {
  await storeCredentials(server, parent.parent.id);

  const readCount = await runOnOneConnection(server, ({ countReadRows, runJob }) =>
    countReadRows(() => runJob('delete-expired-credentials')),
  );

  expect(readCount).toBeLessThan(ROW_COUNT);
});

it('pushes an entry on 1 September to an app last opened on 31 May', async ({ server, parent }) => {
  await parent.put('/me/push-token', { platform: 'ios', token: 'token-1' });
  server.clock.setNow(buildInstant('12:00', '2025-05-31'));
  await server.anonymous.post('/auth/refresh', { refreshToken: parent.refreshToken });
  server.clock.setNow(buildInstant('08:00', '2025-09-01'));
  await server.runJob('delete-expired-credentials');

  await server.postFeed('attendance', buildAttendanceRecord('in', '07:58', { date: '2025-09-01' }));
  await server.deliverDueRows();

  expect(server.sendPush.mock.calls).toMatchObject([
    [{ token: 'token-1', data: { type: 'entry' } }],
  ]);
});
