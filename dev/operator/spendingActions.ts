import { calculateItemsTotal } from '@balam/contract/purchaseItems';
import { getBalance } from '@balam/server/modules/ledger/accountQueries';
import { BUS_RIDE } from '../sample-data/schoolDays.ts';
import type { ActionInput, ChildAction } from './childAction.ts';
import {
  listPurchaseItems,
  sendPurchase,
  sendRide,
  sendTillRecord,
  sendTransaction,
} from './terminals.ts';

const LOW_TRANSPORT_BALANCE_KOPECKS = 6000;

function buyAtHalfPrice({ simulator, tap, menuItemId }: ActionInput): Promise<void> {
  const items = listPurchaseItems([menuItemId]);
  return sendPurchase(simulator, tap, items, Math.round(calculateItemsTotal(items) / 2));
}

function buyHalfPortion({ simulator, tap, menuItemId }: ActionInput): Promise<void> {
  const items = listPurchaseItems([menuItemId]).map((item) => ({ ...item, qty: 0.5 }));
  return sendPurchase(simulator, tap, items);
}

function refusePurchase({ simulator, tap, menuItemId }: ActionInput): Promise<void> {
  return sendTillRecord(simulator, tap, {
    type: 'refusedPurchase',
    reason: 'insufficientFunds',
    items: listPurchaseItems([menuItemId]),
  });
}

function refundPurchase({ simulator, tap, menuItemId }: ActionInput): Promise<void> {
  return sendTillRecord(simulator, tap, {
    type: 'refund',
    refundedType: 'purchase',
    accountKind: 'wallet',
    amount: calculateItemsTotal(listPurchaseItems([menuItemId])),
  });
}

async function rideToLowBalance({ simulator, context, tap }: ActionInput): Promise<void> {
  const balance = await getBalance(context.database, tap.child.id, 'transport');
  const surplus = balance - BUS_RIDE.amount - LOW_TRANSPORT_BALANCE_KOPECKS;
  if (surplus !== 0) {
    await sendTransaction(simulator, tap, {
      type: 'adjustment',
      accountKind: 'transport',
      amount: -surplus,
      place: 'Перерасчёт поездок',
    });
  }
  await sendRide(simulator, tap);
}

export const SPENDING_ACTIONS: Record<string, ChildAction> = {
  purchase: {
    label: 'Purchase',
    run: ({ simulator, tap, menuItemId }) =>
      sendPurchase(simulator, tap, listPurchaseItems([menuItemId])),
  },
  subsidisedPurchase: { label: 'Subsidised purchase', run: buyAtHalfPrice },
  halfPortion: { label: 'Half a portion', run: buyHalfPortion },
  refusal: { label: 'Not enough money', run: refusePurchase },
  refund: { label: 'Refund', run: refundPurchase },
  ride: { label: 'Ride', run: ({ simulator, tap }) => sendRide(simulator, tap) },
  lowFareRide: { label: 'Ride down to 60 ₽', run: rideToLowBalance },
};
