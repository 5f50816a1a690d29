import { addHours } from 'date-fns';
import { chunk, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { BUCKWHEAT, CHILD } from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';

const ACCOUNT_KINDS = ['wallet', 'transport'];
const LAST_HOUR = 12;

const hourArbitrary = fc.nat(LAST_HOUR);
const movementArbitrary = fc.record({
  type: fc.constantFrom('purchase', 'transit', 'topup', 'refund', 'adjustment'),
  card: fc.constantFrom('reused', 'replacement', 'retired'),
  accountKind: fc.constantFrom(...ACCOUNT_KINDS),
  hour: hourArbitrary,
  signedAmount: fc.integer({ min: -100_000, max: 100_000 }),
  isDiscounted: fc.boolean(),
  lines: fc.array(
    fc.record({ thousandths: fc.integer({ min: 1, max: 3000 }), price: fc.nat(50_000) }),
    { minLength: 1, maxLength: 3 },
  ),
  deliveryRanks: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
});

/** Child 0 replaces the `reused` card, which replaces child 1's `retired` one from `reuseHour`. */
const scenarioArbitrary = fc.record({
  reuseHour: hourArbitrary,
  openingHours: fc.tuple(fc.option(fc.nat(LAST_HOUR / 2)), fc.option(fc.nat(LAST_HOUR / 2))),
  checkHour: hourArbitrary,
  movements: fc.array(movementArbitrary, { minLength: 10, maxLength: 25 }),
});

function getInstant(hour) {
  return addHours('2025-03-03T00:00:00Z', hour).toISOString();
}

// The model shares no code with the server.

function getModelHolder({ card, hour }, reuseHour) {
  return { reused: hour < reuseHour ? 0 : 1, replacement: 0, retired: 1 }[card];
}

function getModelChange({ type, signedAmount, isDiscounted, lines }) {
  if (type === 'adjustment') return signedAmount;
  if (type === 'topup' || type === 'refund') return Math.abs(signedAmount);
  if (type === 'transit' || isDiscounted) return -Math.abs(signedAmount);
  return -sumBy(lines, ({ thousandths, price }) =>
    Number((BigInt(thousandths) * BigInt(price) + 500n) / 1000n),
  );
}

function getModelBalance({ reuseHour, openingHours, movements }, childIndex, accountKind, hour) {
  const countedMovements = movements.filter(
    (movement) =>
      getModelHolder(movement, reuseHour) === childIndex &&
      movement.accountKind === accountKind &&
      movement.hour >= (openingHours[childIndex] ?? 0) &&
      movement.hour <= hour,
  );
  return CHILD.openingBalances[accountKind] + sumBy(countedMovements, getModelChange);
}

function buildChildRecords({ reuseHour, openingHours }, childIds, cardNumbers) {
  const [firstChild, secondChild] = childIds.map((id, index) => ({
    ...CHILD,
    id,
    openingBalancesAt: openingHours[index] === null ? null : getInstant(openingHours[index]),
  }));
  return [
    { ...firstChild, cardNumber: cardNumbers.reused },
    { ...secondChild, cardNumber: cardNumbers.retired },
    { ...firstChild, cardNumber: cardNumbers.replacement },
    { ...secondChild, cardNumber: cardNumbers.reused, cardIssuedAt: getInstant(reuseHour) },
  ];
}

function buildRecord(
  { type, card, accountKind, hour, signedAmount, isDiscounted, lines },
  cardNumbers,
) {
  const amount = type === 'adjustment' ? signedAmount : Math.abs(signedAmount);
  return {
    id: crypto.randomUUID(),
    type,
    accountKind,
    cardNumber: cardNumbers[card],
    occurredAt: getInstant(hour),
    amount: type === 'purchase' && !isDiscounted ? undefined : amount,
    items: lines.map(({ thousandths, price }) => ({
      ...BUCKWHEAT,
      qty: thousandths / 1000,
      price,
    })),
    refundedType: 'purchase',
  };
}

/** Duplicates each movement's record once for each of its ranks, in rank order. */
function buildDeliveries(movements, cardNumbers) {
  return movements
    .flatMap((movement) => {
      const record = buildRecord(movement, cardNumbers);
      return movement.deliveryRanks.map((rank) => ({ ...record, rank }));
    })
    .sort((left, right) => left.rank - right.rank);
}

function buildBalanceChecks(scenario, childIds) {
  return childIds.flatMap((childId, childIndex) =>
    ACCOUNT_KINDS.flatMap((accountKind) =>
      [scenario.checkHour, LAST_HOUR].map((hour) => ({
        childId,
        accountKind,
        asOf: getInstant(hour),
        balance: getModelBalance(scenario, childIndex, accountKind, hour),
      })),
    ),
  );
}

it('accepts every balance of an independent model under replay, reordering and concurrency', async ({
  server,
}) => {
  let runCount = 0;

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const runId = String(++runCount).padStart(8, '0');
      const childIds = [`${runId}-0`, `${runId}-1`];
      const cardNumbers = { reused: `${runId}1`, replacement: `${runId}2`, retired: `${runId}3` };
      await server.postFeed('children', buildChildRecords(scenario, childIds, cardNumbers));
      await Promise.all(
        chunk(buildDeliveries(scenario.movements, cardNumbers), 4).map((batch) =>
          server.postFeed('transactions', batch),
        ),
      );

      const result = await server.postFeed('balances', buildBalanceChecks(scenario, childIds));

      expect(result).toEqual({ acceptedCount: 8, duplicateCount: 0, rejections: [] });
      const entries = await server.listRows('transactions');
      expect(entries.filter(({ childId }) => childIds.includes(childId))).toHaveLength(
        scenario.movements.length,
      );
    }),
    { seed: 2, numRuns: 30, endOnFailure: true },
  );
});
