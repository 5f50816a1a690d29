import { chunk, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import {
  buildPurchaseRecord,
  buildRefundRecord,
  buildTopUpRecord,
  buildTransitRecord,
  CHILD,
  OTHER_CHILD,
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';

const RECORD_BUILDERS = {
  purchase: buildPurchaseRecord,
  transit: buildTransitRecord,
  topup: buildTopUpRecord,
  refund: buildRefundRecord,
};

const movementArbitrary = fc
  .record({
    type: fc.constantFrom(...Object.keys(RECORD_BUILDERS)),
    child: fc.constantFrom(CHILD, OTHER_CHILD),
    accountKind: fc.constantFrom('wallet', 'transport'),
    amount: fc.nat(100_000),
    deliveryRanks: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
  })
  .filter(({ type, accountKind }) => type !== 'purchase' || accountKind === 'wallet');

/** Duplicates each movement's record once for each of its ranks, in rank order. */
function buildDeliveries(movements) {
  return movements
    .flatMap(({ type, child, accountKind, amount, deliveryRanks }) => {
      const record = RECORD_BUILDERS[type]({
        id: crypto.randomUUID(),
        cardNumber: child.cardNumber,
        accountKind,
        amount,
        price: amount,
      });
      return deliveryRanks.map((rank) => ({ ...record, rank }));
    })
    .sort((left, right) => left.rank - right.rank);
}

it('keeps each balance equal to its opening balance plus its ledger under replay, reordering and concurrency', async ({
  server,
}) => {
  const sentMovements = [];

  await fc.assert(
    fc.asyncProperty(
      fc.array(movementArbitrary, { minLength: 5, maxLength: 25 }),
      async (movements) => {
        sentMovements.push(...movements);
        await Promise.all(
          chunk(buildDeliveries(movements), 4).map((batch) =>
            server.postFeed('transactions', batch),
          ),
        );

        const entries = await server.listRows('transactions');
        for (const { childId, kind, openingBalance, balance } of await server.listRows(
          'accounts',
        )) {
          const sentTotal = sumBy(
            sentMovements.filter(
              ({ child, accountKind }) => child.id === childId && accountKind === kind,
            ),
            ({ type, amount }) => (['purchase', 'transit'].includes(type) ? -amount : amount),
          );
          const ledgerTotal = sumBy(
            entries.filter((entry) => entry.childId === childId && entry.accountKind === kind),
            (entry) => entry.amount,
          );

          expect({ ledgerTotal, balance }).toEqual({
            ledgerTotal: sentTotal,
            balance: openingBalance + sentTotal,
          });
        }
      },
    ),
    { seed: 2, numRuns: 30, endOnFailure: true },
  );
});
