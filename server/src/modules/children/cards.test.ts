import { describe, expect } from 'vitest';
import {
  buildInstant,
  buildTransitRecord,
  CHILD,
  NOW,
  OTHER_CHILD,
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../../../tests/support/server/rowLocks.ts';
import { postTopUp } from '../../../../tests/support/server/topUps.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import { lockCardHolders } from './cards.ts';

const REPLACEMENT = { ...CHILD, cardNumber: '9643000011112222' };
const REUSE = { ...OTHER_CHILD, cardNumber: CHILD.cardNumber };
const REUSE_AT_TEN = { ...REUSE, cardIssuedAt: buildInstant('10:00') };

/** Sends a ride with CHILD's first card number and returns the id of the debited child. */
async function findDebitedChild(server, occurredAt) {
  const id = crypto.randomUUID();
  await server.postFeed('transactions', buildTransitRecord({ id, occurredAt }));
  return (await server.listRows('transactions')).find((row) => row.id === id).childId;
}

function reassignCard(transaction) {
  return transaction
    .insertInto('cards')
    .values({ cardNumber: CHILD.cardNumber, childId: OTHER_CHILD.id, issuedAt: new Date(NOW) })
    .execute();
}

it('resolves a replaced card in transactions', async ({ server }) => {
  await server.postFeed('children', REPLACEMENT);

  expect(await findDebitedChild(server, NOW)).toBe(CHILD.id);
});

it('tops up a found card that is current again', async ({ server, parent }) => {
  await server.postFeed('children', REPLACEMENT);
  await server.postFeed('children', CHILD);

  await postTopUp(parent);

  expect(server.operatorGateway.createPayment.mock.lastCall[1].cardNumber).toBe(CHILD.cardNumber);
});

it("rejects another child's current number", async ({ server }) => {
  const { rejections } = await server.postFeed('children', REUSE);

  expect(rejections).toMatchObject([{ code: 'CONFLICT' }]);
});

describe('a replaced number that goes to another child', () => {
  it.for([
    ['15:00', OTHER_CHILD.id, [REUSE]],
    ['14:59:59', CHILD.id, [REUSE]],
    ['10:00', OTHER_CHILD.id, [REUSE_AT_TEN]],
    ['09:59:59', CHILD.id, [REUSE_AT_TEN]],
    ['11:00', OTHER_CHILD.id, [REUSE, REUSE_AT_TEN]],
    ['12:00', OTHER_CHILD.id, [REUSE_AT_TEN, OTHER_CHILD, CHILD]],
    ['15:00:01', CHILD.id, [REUSE, OTHER_CHILD, CHILD]],
  ])('debits a ride at %s to %s', async ([time, expectedChildId, records], { server }) => {
    await server.postFeed('children', [REPLACEMENT, ...records]);

    expect(await findDebitedChild(server, buildInstant(time))).toBe(expectedChildId);
  });

  it("hides the new holder's ride from the earlier holder's parent", async ({
    server,
    otherParent,
  }) => {
    await server.postFeed('children', [REPLACEMENT, REUSE]);

    await server.postFeed('transactions', buildTransitRecord({ occurredAt: NOW }));

    expect(await otherParent.listNotificationTexts('spend')).toEqual([]);
    expect((await otherParent.getBody(`/children/${CHILD.id}/transactions`)).items).toEqual([]);
  });

  it.for([REUSE, REUSE_AT_TEN])(
    'counts resent record %# as a duplicate',
    async (record, { server }) => {
      await server.postFeed('children', [REPLACEMENT, record]);
      server.clock.advanceBy({ hours: 1 });

      expect((await server.postFeed('children', record)).duplicateCount).toBe(1);
    },
  );

  it.for([
    ['CONFLICT', buildInstant('10:00')],
    ['INVALID_RECORD', buildInstant('15:01', '2025-03-05')],
  ])('answers %s to a further cardIssuedAt of %s', async ([code, cardIssuedAt], { server }) => {
    await server.postFeed('children', [REPLACEMENT, REUSE_AT_TEN, OTHER_CHILD]);

    const { rejections } = await server.postFeed('children', { ...CHILD, cardIssuedAt });

    expect(rejections).toMatchObject([{ code, message: expect.stringMatching(/^cardIssuedAt /) }]);
  });

  it('rejects a resent ride that was stored for the earlier holder', async ({ server }) => {
    const ride = buildTransitRecord({ occurredAt: buildInstant('11:00') });
    await server.postFeed('transactions', ride);
    await server.postFeed('children', [REPLACEMENT, REUSE_AT_TEN]);

    const { rejections } = await server.postFeed('transactions', ride);

    expect(rejections).toMatchObject([{ code: 'CONFLICT' }]);
  });

  it('debits a holder who is assigned while the ride waits for the lock', async ({ server }) => {
    const childId = await runBehindRowLock(server.database, () => findDebitedChild(server, NOW), {
      writeConcurrently: reassignCard,
    });

    expect(childId).toBe(OTHER_CHILD.id);
  });

  it('locks a child who gets it while a transaction waits for the lock', async ({
    server: { database },
  }) => {
    const { lockedChildIds } = await runBehindRowLock(
      database,
      () =>
        runTransaction(database, (transaction) => lockCardHolders(transaction, [CHILD.cardNumber])),
      { writeConcurrently: reassignCard },
    );

    expect(lockedChildIds).toEqual(new Set([CHILD.id, OTHER_CHILD.id]));
  });

  it('stays with a child who gets it while another record waits for the lock', async ({
    server,
  }) => {
    await server.postFeed('children', REPLACEMENT);
    const { cardNumber } = CHILD;

    const { rejections } = await runBehindRowLock(
      server.database,
      () => server.postFeed('children', CHILD),
      {
        async writeConcurrently(transaction) {
          await transaction
            .updateTable('children')
            .set({ cardNumber })
            .where('id', '=', OTHER_CHILD.id)
            .execute();
          await reassignCard(transaction);
        },
      },
    );

    expect(rejections).toMatchObject([{ code: 'CONFLICT' }]);
  });
});
