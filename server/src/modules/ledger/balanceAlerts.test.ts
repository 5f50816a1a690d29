import { describe, expect } from 'vitest';
import {
  buildInstant,
  buildPurchaseRecord,
  buildTopUpRecord,
  buildTransitRecord,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

describe('the low-balance alert, from a balance of 500 ₽ and a threshold of 200 ₽', () => {
  function postWalletChanges(server, rubleChanges) {
    const records = rubleChanges.map((rubles) =>
      rubles < 0
        ? buildPurchaseRecord({ price: -rubles * 100 })
        : buildTopUpRecord({ amount: rubles * 100 }),
    );
    return server.postFeed(
      'transactions',
      records.map((record) => ({ ...record, id: crypto.randomUUID() })),
    );
  }

  it.for([
    [[[-300]], []],
    [[[-345], [-95]], [155]],
    [[[-345, -95]], [60]],
    [[[-600, 1000]], []],
    [[[-345], [45], [-10]], [155]],
    [
      [[-345], [46], [-10]],
      [155, 191],
    ],
    [[[-345], [45, -10]], [155]],
    [
      [[-345], [46, -10], [-10]],
      [155, 191],
    ],
    [
      [[-345], [46, -1], [-10]],
      [155, 190],
    ],
  ])(
    'answers the requests %j with alerts of %j',
    async ([requests, expectedBalances], { server, parent }) => {
      for (const rubleChanges of requests) await postWalletChanges(server, rubleChanges);

      expect((await parent.listNotificationTexts('lowBalance')).reverse()).toEqual(
        expectedBalances.map((rubles) => `Алия: low balance at 12:10. ${rubles} ₽ left`),
      );
    },
  );

  it("has the time of the request's latest transaction", async ({ server, parent }) => {
    const records = ['11:00', '13:00', '12:00'].map((time) =>
      buildPurchaseRecord({ price: 15_000, occurredAt: buildInstant(time) }),
    );

    await server.postFeed('transactions', records);

    expect(await parent.listNotificationTexts('lowBalance')).toEqual([
      'Алия: low balance at 13:00. 50 ₽ left',
    ]);
  });

  it("uses each parent's own threshold", async ({ server, parent, otherParent }) => {
    await otherParent.patch(CHILD_URL, { lowBalanceThreshold: 50_000 });

    await postWalletChanges(server, [50, -95]);

    expect(await parent.listNotificationTexts('lowBalance')).toEqual([]);
    expect(await otherParent.listNotificationTexts('lowBalance')).toEqual([
      'Алия: low balance at 12:10. 455 ₽ left',
    ]);
  });

  it('re-arms when the threshold is set below the balance', async ({ server, parent }) => {
    await postWalletChanges(server, [-345]);
    await parent.patch(CHILD_URL, { lowBalanceThreshold: 10_000 });

    await postWalletChanges(server, [-95]);

    expect(await parent.listNotificationTexts('lowBalance')).toHaveLength(2);
  });

  it.for([{ notify: { library: false } }, { lowBalanceThreshold: 15_500 }])(
    'stays sent after the settings change %j',
    async (patch, { server, parent }) => {
      await postWalletChanges(server, [-345]);

      await parent.patch(CHILD_URL, patch);
      await postWalletChanges(server, [-95]);

      expect(await parent.listNotificationTexts('lowBalance')).toHaveLength(1);
    },
  );
});

describe('the transport alert, from a balance of 420 ₽ with a fare of 42 ₽', () => {
  const RIDE = buildTransitRecord();

  function buildDebit(rubles) {
    return buildPurchaseRecord({ accountKind: 'transport', price: rubles * 100 });
  }

  function buildCredit(rubles, accountKind = 'transport') {
    return buildTopUpRecord({ accountKind, amount: rubles * 100 });
  }

  function postRecords(server, records) {
    return server.postFeed(
      'transactions',
      records.map((record) => ({ ...record, id: crypto.randomUUID() })),
    );
  }

  it('names the transport account and what is left', async ({ server, parent }) => {
    await postRecords(server, [buildDebit(318), RIDE]);

    expect((await parent.getBody('/notifications')).items[0]).toMatchObject({
      type: 'lowBalance',
      accountKind: 'transport',
      text: 'Алия: low transport balance at 07:31. 60\u00a0₽ left, less than two fares',
    });
  });

  it.for([
    ['a ride that leaves two fares', 0, [[buildDebit(294), RIDE]]],
    ['a purchase that leaves nothing', 0, [[buildDebit(420)]]],
    ['a ride paid from the wallet', 0, [[{ ...RIDE, accountKind: 'wallet', amount: 25_000 }]]],
    ['a ride and a top-up in one request', 0, [[buildDebit(318), RIDE, buildCredit(100)]]],
    ['a ride and too small a top-up in one request', 1, [[buildDebit(318), RIDE, buildCredit(1)]]],
    ['two rides', 1, [[buildDebit(318), RIDE], [RIDE]]],
    [
      'two rides around a wallet top-up',
      1,
      [[buildDebit(318), RIDE], [buildCredit(1, 'wallet')], [RIDE]],
    ],
    ['two rides around a transport top-up', 2, [[buildDebit(318), RIDE], [buildCredit(1)], [RIDE]]],
  ])('fires for %s %i times', async ([, expectedCount, requests], { server, parent }) => {
    for (const records of requests) await postRecords(server, records);

    expect(await parent.listNotificationTexts('lowBalance')).toHaveLength(expectedCount);
  });
});
