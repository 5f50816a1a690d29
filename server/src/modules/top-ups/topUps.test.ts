import { describe, expect } from 'vitest';
import { CHILD, NOW, OTHER_CHILD } from '../../../../tests/support/records.ts';
import {
  CHILD_URL,
  it as baseIt,
  runConcurrently,
} from '../../../../tests/support/server/fixtures.ts';
import { OTHER_PHONE } from '../../../../tests/support/server/testServer.ts';
import { ApiError, OPERATOR_UNAVAILABLE } from '../../infrastructure/http/errors.ts';

function postTopUp(parent, overrides) {
  return parent.post(
    '/topups',
    { childId: CHILD.id, accountKind: 'wallet', amount: 30_000, ...overrides },
    { 'idempotency-key': 'key-1' },
  );
}

function buildPayment(topUp, overrides) {
  return { topUpId: topUp.id, status: 'succeeded', amount: 30_000, occurredAt: NOW, ...overrides };
}

async function getWalletBalance(parent) {
  return (await parent.getBody('/children')).items[0].balances.wallet;
}

const it = baseIt.extend('topUp', async ({ parent }) => (await postTopUp(parent)).body);

describe('POST /topups', () => {
  it('creates a payment at the operator', async ({ server, topUp }) => {
    expect(topUp).toMatchObject({
      status: 'pending',
      fee: 0,
      paymentUrl: `https://pay.example/${topUp.id}`,
    });
    expect(server.operatorGateway.createPayment).toHaveBeenCalledWith(topUp.id, {
      cardNumber: CHILD.cardNumber,
      accountKind: 'wallet',
      amount: 30_000,
      returnUrl: 'https://api.example/payment-return',
    });
  });

  it('lists a pending top-up apart from the balance', async ({ parent, topUp }) => {
    expect((await parent.getBody(`${CHILD_URL}/summary`)).pendingTopUps).toEqual([topUp]);
    expect(await getWalletBalance(parent)).toBe(50_000);
  });

  it.for([
    [9999, 422],
    [10_000, 201],
    [1_500_000, 201],
    [1_500_001, 422],
  ])('answers an amount of %i with %i', async ([amount, expectedStatus], { parent }) => {
    expect((await postTopUp(parent, { amount })).status).toBe(expectedStatus);
  });

  it('returns one top-up to concurrent requests with one key', async ({ parent }) => {
    const responses = await runConcurrently(6, () => postTopUp(parent));

    expect(responses).toMatchObject(Array(6).fill({ status: 201, body: responses[0].body }));
  });

  it('refuses a known key with another amount', async ({ parent, topUp }) => {
    expect((await postTopUp(parent, { amount: topUp.amount + 1 })).body.code).toBe(
      'IDEMPOTENCY_CONFLICT',
    );
  });

  it('scopes a key to its parent', async ({ otherParent, topUp }) => {
    expect((await postTopUp(otherParent)).body.id).not.toBe(topUp.id);
  });

  it('does not list a top-up that the operator has not answered', async ({ server, parent }) => {
    server.operatorGateway.createPayment.mockRejectedValueOnce(new ApiError(OPERATOR_UNAVAILABLE));

    expect((await postTopUp(parent)).status).toBe(503);
    expect((await parent.getBody(`${CHILD_URL}/summary`)).pendingTopUps).toEqual([]);
  });

  it('resumes the same top-up after a 503', async ({ server, parent }) => {
    server.operatorGateway.createPayment.mockRejectedValueOnce(new ApiError(OPERATOR_UNAVAILABLE));
    await postTopUp(parent);

    await postTopUp(parent);

    expect(await server.listRows('topUps')).toMatchObject([{ status: 'pending' }]);
  });

  it('returns 404 for an unlinked child', async ({ parent }) => {
    expect((await postTopUp(parent, { childId: OTHER_CHILD.id })).status).toBe(404);
  });
});

describe('GET /topups/:id', () => {
  it('hides the payment URL from another parent', async ({ otherParent, topUp }) => {
    expect((await otherParent.getBody(`/topups/${topUp.id}`)).paymentUrl).toBeNull();
  });

  it('returns 404 to an unlinked parent', async ({ server, topUp }) => {
    const unlinkedParent = await server.signInParent(OTHER_PHONE);

    expect((await unlinkedParent.get(`/topups/${topUp.id}`)).status).toBe(404);
  });
});

describe('the payments stream', () => {
  it.for([
    [['succeeded', 'succeeded'], 'succeeded', 80_000],
    [['failed', 'succeeded'], 'succeeded', 80_000],
    [['succeeded', 'failed'], 'succeeded', 80_000],
    [['failed'], 'failed', 50_000],
  ])(
    'ends %j as %s with a balance of %i',
    async ([statuses, expectedStatus, expectedBalance], { server, parent, topUp }) => {
      for (const status of statuses) {
        await server.postFeed('payments', buildPayment(topUp, { status }));
      }

      expect((await parent.getBody(`/topups/${topUp.id}`)).status).toBe(expectedStatus);
      expect(await getWalletBalance(parent)).toBe(expectedBalance);
    },
  );

  it('credits the amount that was paid', async ({ server, parent, topUp }) => {
    await server.postFeed('payments', buildPayment(topUp, { amount: 25_000 }));

    expect(await getWalletBalance(parent)).toBe(75_000);
    expect((await parent.getBody(`/topups/${topUp.id}`)).creditedAmount).toBe(25_000);
  });

  it('rejects an unknown top-up', async ({ server }) => {
    expect(
      (await server.postFeed('payments', buildPayment({ id: 'unknown' }))).rejections,
    ).toMatchObject([{ code: 'UNKNOWN_REFERENCE' }]);
  });
});

describe('reconciliation', () => {
  it('polls until the operator confirms a payment whose callback was lost', async ({
    server,
    parent,
    topUp,
  }) => {
    server.operatorGateway.getPayment
      .mockRejectedValueOnce(new ApiError(OPERATOR_UNAVAILABLE))
      .mockResolvedValueOnce({ topUpId: topUp.id, status: 'pending' })
      .mockResolvedValue(buildPayment(topUp));

    for (let passCount = 0; passCount < 3; passCount++) {
      server.clock.advanceBy({ seconds: 10 });
      await server.deliverDueRows();
    }

    expect(await getWalletBalance(parent)).toBe(80_000);
  });

  it('credits and notifies once when it coincides with the callback', async ({
    server,
    parent,
    topUp,
  }) => {
    server.operatorGateway.getPayment.mockResolvedValue(buildPayment(topUp));
    server.clock.advanceBy({ seconds: 30 });

    await Promise.all([
      server.deliverDueRows(),
      runConcurrently(4, () => server.postFeed('payments', buildPayment(topUp))),
    ]);

    expect(await getWalletBalance(parent)).toBe(80_000);
    expect(await parent.listNotificationTexts('topup')).toEqual([
      'Алия: wallet topped up by 300 ₽ at 15:00',
    ]);
  });
});
