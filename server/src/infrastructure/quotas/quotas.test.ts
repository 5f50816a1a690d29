import { expect } from 'vitest';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { runTransaction } from '../database/transaction.ts';
import { hashText } from '../hash.ts';
import { getQuotaBalance, releaseQuotas, reserveQuotas } from './quotas.ts';

const QUOTA = { key: 'minute', limit: 2, windowMs: 60_000 };
const KEYED_QUOTA = { ...QUOTA, usageKey: 'first' };

function applyToQuotas({ database, clock }, operation, ...quotas) {
  return runTransaction(database, (transaction) => operation(transaction, quotas, clock.getNow()));
}

async function getRemainingCount({ database, clock }) {
  return (await getQuotaBalance(database, [QUOTA], clock.getNow())).remainingCount;
}

it('states the longest wait when several quotas are exhausted', async ({ server }) => {
  const quotas = [QUOTA, { key: 'hour', limit: 2, windowMs: 3_600_000 }];
  await applyToQuotas(server, reserveQuotas, ...quotas);
  await applyToQuotas(server, reserveQuotas, ...quotas);

  await expect(applyToQuotas(server, reserveQuotas, ...quotas)).rejects.toMatchObject({
    details: { retryAfterSeconds: 3600 },
  });
});

it('releases one of two usages of one instant', async ({ server }) => {
  await applyToQuotas(server, reserveQuotas, QUOTA);
  await applyToQuotas(server, reserveQuotas, QUOTA);

  await applyToQuotas(server, releaseQuotas, QUOTA);

  expect(await getRemainingCount(server)).toBe(1);
});

it('keeps a keyed usage until its last reservation is released', async ({ server }) => {
  const remainingCounts = [];

  for (const operation of [reserveQuotas, reserveQuotas, releaseQuotas, releaseQuotas]) {
    await applyToQuotas(server, operation, KEYED_QUOTA);
    remainingCounts.push(await getRemainingCount(server));
    server.clock.advanceBy({ seconds: 1 });
  }

  expect(remainingCounts).toEqual([1, 1, 1, 2]);
});

it('counts a usage that version 1.0.0 stored', async ({ server }) => {
  const time = server.clock.getNow().getTime();
  await server.database
    .insertInto('quotas')
    .values({
      keyHash: hashText(QUOTA.key),
      usageTimesJson: JSON.stringify([time]),
      expiresAt: new Date(time + QUOTA.windowMs),
    })
    .execute();

  expect(await getRemainingCount(server)).toBe(1);
});
