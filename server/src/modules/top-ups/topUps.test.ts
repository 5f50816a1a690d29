import { describe, expect } from 'vitest';
import { CHILD, NOW, OTHER_CHILD, SIBLING, TODAY } from '../../../../tests/support/records.ts';
import {
  CHILD_URL,
  it as baseIt,
  runConcurrently,
} from '../../../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../../../tests/support/server/rowLocks.ts';
import { OTHER_PHONE } from '../../../../tests/support/server/testServer.ts';
import {
  buildPayment,
  getWalletBalance,
  postTopUp,
} from '../../../../tests/support/server/topUps.ts';
import { ApiError, OPERATOR_UNAVAILABLE } from '../../infrastructure/http/errors.ts';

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

  it.for([{ childId: SIBLING.id }, { accountKind: 'transport' }])(
    'refuses a known key with %j',
    async (overrides, { parent }) => {
      await postTopUp(parent);

      expect((await postTopUp(parent, overrides)).body.code).toBe('IDEMPOTENCY_CONFLICT');
    },
  );

  it('lists a top-up for each key, newest first', async ({ server, parent, topUp }) => {
    server.clock.advanceBy({ seconds: 1 });

    const { body: laterTopUp } = await postTopUp(parent, {}, 'key-2');

    expect((await parent.getBody(`${CHILD_URL}/summary`)).pendingTopUps).toEqual([
      laterTopUp,
      topUp,
    ]);
  });

  it('creates no second payment for a known key', async ({ server, parent }) => {
    await postTopUp(parent);

    await postTopUp(parent);

    expect(server.operatorGateway.createPayment).toHaveBeenCalledOnce();
  });

  it("keeps a success that arrives before the operator's response", async ({ server, parent }) => {
    server.operatorGateway.createPayment.mockImplementation(async (id) => {
      await server.postFeed('payments', buildPayment({ id }));
      return { providerRef: 'ref-1', paymentUrl: 'https://pay.example/1' };
    });

    expect((await postTopUp(parent)).body.status).toBe('succeeded');
  });

  it("changes the status only under the child's lock", async ({ server, parent }) => {
    server.operatorGateway.createPayment.mockRejectedValueOnce(new ApiError(OPERATOR_UNAVAILABLE));
    await postTopUp(parent);

    const { body } = await runBehindRowLock(server.database, () => postTopUp(parent));

    expect(body.status).toBe('pending');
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

  it.for([
    [TODAY, 'CHILD_LEFT'],
    ['2025-03-05', undefined],
  ])(
    'answers for a child who leaves on %s with the code %s',
    async ([leftAt, expectedCode], { server, parent }) => {
      await server.postFeed('children', { ...CHILD, leftAt });

      expect((await postTopUp(parent)).body.code).toBe(expectedCode);
    },
  );

  describe('after 30 top-ups within an hour', () => {
    function exhaustQuota(parent) {
      return runConcurrently(30, (index) => postTopUp(parent, {}, `key-${index}`));
    }

    it('refuses a new one, and states the wait', async ({ parent }) => {
      expect(await exhaustQuota(parent)).toMatchObject(Array(30).fill({ status: 201 }));

      expect((await postTopUp(parent, {}, 'key-30')).body).toMatchObject({
        code: 'RATE_LIMITED',
        retryAfterSeconds: 3600,
      });
    });

    it('answers the retry of a known key', async ({ parent }) => {
      await exhaustQuota(parent);

      expect((await postTopUp(parent, {}, 'key-29')).status).toBe(201);
    });

    it("accepts another parent's", async ({ parent, otherParent }) => {
      await exhaustQuota(parent);

      expect((await postTopUp(otherParent)).status).toBe(201);
    });
  });

  it('returns 404 for an unlinked child', async ({ parent }) => {
    expect((await postTopUp(parent, { childId: OTHER_CHILD.id })).status).toBe(404);
  });
});

describe('GET /topups/:id', () => {
  it('returns 404 for an unknown id', async ({ parent }) => {
    expect((await parent.get('/topups/unknown')).status).toBe(404);
  });

  it("has the time of the credit and the account's balance", async ({ server, parent }) => {
    const { body: topUp } = await postTopUp(parent, { accountKind: 'transport' });

    await server.postFeed('payments', buildPayment(topUp));

    expect(await parent.getBody(`/topups/${topUp.id}`)).toMatchObject({
      creditedAt: NOW,
      accountBalance: 72_000,
    });
  });

  it('names the creator only to another parent', async ({ otherParent, topUp }) => {
    expect(topUp.payerMaskedPhone).toBeNull();
    expect((await otherParent.getBody(`${CHILD_URL}/summary`)).pendingTopUps).toMatchObject([
      { payerMaskedPhone: '••• 6789', paymentUrl: null },
    ]);
  });

  it('hides the payment URL from another parent', async ({ otherParent, topUp }) => {
    expect((await otherParent.getBody(`/topups/${topUp.id}`)).paymentUrl).toBeNull();
  });

  it('returns 404 to an unlinked parent', async ({ server, topUp }) => {
    const unlinkedParent = await server.signInParent(OTHER_PHONE);

    expect((await unlinkedParent.get(`/topups/${topUp.id}`)).status).toBe(404);
  });
});

describe('POST /topups/:id/dismiss', () => {
  it('removes only that top-up from the pending ones', async ({ parent, topUp }) => {
    const { body: otherTopUp } = await postTopUp(parent, {}, 'key-2');

    expect((await parent.post(`/topups/${topUp.id}/dismiss`)).status).toBe(204);
    expect((await parent.getBody(`${CHILD_URL}/summary`)).pendingTopUps).toEqual([otherTopUp]);
  });

  it('returns 404 to a parent who did not create it', async ({ otherParent, topUp }) => {
    expect((await otherParent.post(`/topups/${topUp.id}/dismiss`)).status).toBe(404);
  });

  it('still credits a later success', async ({ server, parent, topUp }) => {
    await parent.post(`/topups/${topUp.id}/dismiss`);

    await server.postFeed('payments', buildPayment(topUp));

    expect(await getWalletBalance(parent)).toBe(80_000);
  });

  it('suppresses the notification of a later failure', async ({ server, parent, topUp }) => {
    await parent.post(`/topups/${topUp.id}/dismiss`);

    await server.postFeed('payments', buildPayment(topUp, { status: 'failed' }));

    expect(await parent.listNotificationTexts('topup')).toEqual([]);
  });
});
