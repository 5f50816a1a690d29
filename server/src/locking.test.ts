import { expect } from 'vitest';
import { buildAttendanceRecord, buildPurchaseRecord, CHILD } from '../../tests/support/records.ts';
import { CHILD_URL, it } from '../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../tests/support/server/rowLocks.ts';
import { OTHER_PHONE } from '../../tests/support/server/testServer.ts';

const WRITES = {
  'an attendance event': ({ operator }) =>
    operator.post('/feed/attendance', buildAttendanceRecord('in', '07:58')),
  'a transaction': ({ operator }) => operator.post('/feed/transactions', buildPurchaseRecord()),
  'a child record': ({ operator }) => operator.post('/feed/children', CHILD),
  'a link revocation': ({ operator }) =>
    operator.post('/feed/link-revocations', { childId: CHILD.id, phone: OTHER_PHONE }),
  'a settings change': ({ parent }) => parent.patch(CHILD_URL, { lowBalanceThreshold: 100 }),
  'an unlink': ({ parent }) => parent.delete(CHILD_URL),
};

it.for(Object.keys(WRITES))(
  "applies %s only under the child's lock",
  async (name, { server, parent }) => {
    const { status } = await runBehindRowLock(server.database, () =>
      WRITES[name]({ operator: server.operator, parent }),
    );

    expect(status).toBeOneOf([200, 204]);
  },
);

it("links a child only under the child's lock", async ({ server }) => {
  const parent = await server.signInParent();

  const { status } = await runBehindRowLock(server.database, () => parent.post('/children', CHILD));

  expect(status).toBe(201);
});
