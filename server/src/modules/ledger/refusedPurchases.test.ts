import { expect } from 'vitest';
import {
  BUCKWHEAT,
  buildInstant,
  buildPurchaseRecord,
  buildRefusalRecord,
  buildTopUpRecord,
  OTHER_CHILD,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

const LATER = { occurredAt: buildInstant('12:15') };

async function getRefusedPurchase(parent) {
  return (await parent.getBody(`${CHILD_URL}/summary`)).refusedPurchase;
}

it('alerts to a refusal for insufficient funds', async ({ server, parent }) => {
  await server.postFeed('transactions', buildRefusalRecord());

  expect((await parent.getBody('/notifications')).items).toMatchObject([
    {
      type: 'lowBalance',
      accountKind: 'wallet',
      text: 'Алия: not enough money at 12:10. Buckwheat with chicken, 95\u00a0₽',
      read: false,
    },
  ]);
});

it.for([
  ['the same day', 1, LATER],
  ["the school's same day in UTC", 1, { occurredAt: '2025-03-03T21:00:00Z' }],
  ['the day before', 2, { occurredAt: '2025-03-03T20:59:59Z' }],
])(
  'alerts with a second refusal of %s %i times',
  async ([, expectedCount, overrides], { server, parent }) => {
    await server.postFeed('transactions', [buildRefusalRecord(), buildRefusalRecord(overrides)]);

    expect(await parent.listNotificationTexts('lowBalance')).toHaveLength(expectedCount);
  },
);

it('marks the alert of a refusal over 24 hours old as read', async ({ server, parent }) => {
  await server.postFeed(
    'transactions',
    buildRefusalRecord({ occurredAt: buildInstant('12:10', '2025-03-03') }),
  );

  expect((await parent.getBody('/notifications')).items).toMatchObject([{ read: true }]);
});

it("shows the day's last refusal, whichever arrives last", async ({ server, parent }) => {
  const records = ['09:00', '12:15', '10:00'].map((time) =>
    buildRefusalRecord({ occurredAt: buildInstant(time) }),
  );

  await server.postFeed('transactions', records);

  expect(await getRefusedPurchase(parent)).toEqual({ ...LATER, items: [BUCKWHEAT], total: 9500 });
});

it.for([
  { reason: 'banned' },
  { occurredAt: buildInstant('12:10', '2025-03-03') },
  { cardNumber: OTHER_CHILD.cardNumber },
])('does not show a refusal with %j', async (overrides, { server, parent }) => {
  await server.postFeed('transactions', buildRefusalRecord(overrides));

  expect(await getRefusedPurchase(parent)).toBeNull();
});

it.for([
  ['a later top-up', false, buildTopUpRecord(LATER)],
  ['an earlier top-up', true, buildTopUpRecord()],
  ['a transport top-up', true, buildTopUpRecord({ ...LATER, accountKind: 'transport' })],
  ['a cheaper purchase', true, buildPurchaseRecord({ ...LATER, price: 100 })],
])('shows the refusal beside %s: %s', async ([, isExpected, record], { server, parent }) => {
  await server.postFeed('transactions', [record, buildRefusalRecord()]);

  expect((await getRefusedPurchase(parent)) !== null).toBe(isExpected);
});
