import { expect } from 'vitest';
import {
  BUCKWHEAT,
  buildAdjustmentRecord,
  buildPurchaseRecord,
  buildRefundRecord,
  buildTopUpRecord,
  buildTransitRecord,
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';

it.for([
  ['Алия spent 95 ₽ at 12:10. Buckwheat with chicken', buildPurchaseRecord()],
  ['Алия paid 42 ₽ for a ride at 07:31. Bus 35', buildTransitRecord()],
  ['Алия was refunded 95 ₽ at 12:20. Canteen 2', buildRefundRecord()],
  ['Алия spent 47.50 ₽ at 12:10. Canteen 2', buildPurchaseRecord({ items: [], amount: 4750 })],
  ['Алия: wallet adjusted by +95 ₽ at 14:00. Debited twice', buildAdjustmentRecord()],
  [
    'Алия: transport balance adjusted by −42 ₽ at 14:00. Debited twice',
    buildAdjustmentRecord({ accountKind: 'transport', amount: -4200 }),
  ],
])('notifies "%s"', async ([expectedText, record], { server, parent }) => {
  await server.postFeed('transactions', record);

  expect(await parent.listNotificationTexts('spend')).toEqual([expectedText]);
});

it('shortens the item names of a large purchase', async ({ server, parent }) => {
  await server.postFeed('transactions', buildPurchaseRecord({ items: Array(100).fill(BUCKWHEAT) }));

  const [text] = await parent.listNotificationTexts('spend');

  expect(text.length).toBeLessThan(160);
});

it('states the balance after the whole request with a top-up', async ({ server, parent }) => {
  await server.postFeed('transactions', [buildTopUpRecord(), buildPurchaseRecord()]);

  expect(await parent.listNotificationTexts('topup')).toEqual([
    'Алия: wallet topped up by 300 ₽ at 09:00. Now 705 ₽',
  ]);
});
