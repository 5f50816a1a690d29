import { CHILD, NOW } from '../records.ts';

export function postTopUp(parent, overrides, idempotencyKey = 'key-1') {
  return parent.post(
    '/topups',
    { childId: CHILD.id, accountKind: 'wallet', amount: 30_000, ...overrides },
    { 'idempotency-key': idempotencyKey },
  );
}

export function buildPayment(topUp, overrides) {
  return { topUpId: topUp.id, status: 'succeeded', amount: 30_000, occurredAt: NOW, ...overrides };
}

export async function getWalletBalance(parent) {
  return (await parent.getBody('/children')).items[0].balances.wallet;
}
