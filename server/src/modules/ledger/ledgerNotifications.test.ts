import { describe, expect } from 'vitest';
import {
  BUCKWHEAT,
  buildPurchaseRecord,
  buildRefundRecord,
  buildTopUpRecord,
  buildTransitRecord,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

it.for([
  ['Алия spent 95 ₽ at 12:10. Buckwheat with chicken', buildPurchaseRecord()],
  ['Алия paid 42 ₽ for a ride at 07:31. Bus 35', buildTransitRecord()],
  ['Алия was refunded 95 ₽ at 12:20. Canteen 2', buildRefundRecord()],
])('notifies "%s"', async ([expectedText, record], { server, parent }) => {
  await server.postFeed('transactions', record);

  expect(await parent.listNotificationTexts('spend')).toEqual([expectedText]);
});

it('shortens the item names of a large purchase', async ({ server, parent }) => {
  await server.postFeed('transactions', buildPurchaseRecord({ items: Array(100).fill(BUCKWHEAT) }));

  const [text] = await parent.listNotificationTexts('spend');

  expect(text.length).toBeLessThan(160);
});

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

  const CASES = [
    [[-300], 0],
    [[-345, -95], 1],
    [[-345, 45, -10], 1],
    [[-345, 46, -10], 2],
  ];

  it.for(CASES)(
    'fires for the batch %j %i times',
    async ([rubleChanges, expectedCount], { server, parent }) => {
      await postWalletChanges(server, rubleChanges);

      expect(await parent.listNotificationTexts('lowBalance')).toHaveLength(expectedCount);
    },
  );

  it.for(CASES)(
    'fires for the separate requests %j %i times',
    async ([rubleChanges, expectedCount], { server, parent }) => {
      for (const rubles of rubleChanges) await postWalletChanges(server, [rubles]);

      expect(await parent.listNotificationTexts('lowBalance')).toHaveLength(expectedCount);
    },
  );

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

  it('ignores the transport balance', async ({ server, parent }) => {
    await server.postFeed('transactions', buildTransitRecord({ amount: 42_000 }));

    expect(await parent.listNotificationTexts('lowBalance')).toEqual([]);
  });
});
