import { calculateItemsTotal } from '@balam/contract/purchaseItems';
import { findFirstTransactionTimes } from '@balam/server/modules/children/openingBalances';
import { findChildren } from '@balam/server/modules/children/queries';
import { getBalance } from '@balam/server/modules/ledger/accountQueries';
import { addHours, subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { CANTEEN } from '../sample-data/schoolDays.ts';
import type { ActionInput, ChildAction } from './childAction.ts';
import { buildTransactionRecord, listPurchaseItems, sendTransaction } from './terminals.ts';

const HISTORY_DAY_COUNT = 20;

async function importHistory({ simulator, context, tap, menuItemId }: ActionInput): Promise<void> {
  const { database } = context;
  const { id } = tap.child;
  const openingBalancesAt =
    (await findChildren(database, [id])).get(id)?.openingBalancesAt ??
    (await findFirstTransactionTimes(database, [id])).get(id) ??
    tap.instant;
  const purchases = range(HISTORY_DAY_COUNT).map((dayIndex) =>
    buildTransactionRecord(tap, {
      type: 'purchase',
      place: CANTEEN,
      items: listPurchaseItems([menuItemId]),
      occurredAt: subDays(openingBalancesAt, dayIndex + 1),
    }),
  );
  await simulator.postFeed('children', [{ ...tap.child, openingBalancesAt }]);
  await simulator.postFeed('transactions', purchases);
}

async function sendPurchaseTwice({ simulator, tap, menuItemId }: ActionInput): Promise<void> {
  const { walletDifferences } = simulator;
  const purchase = { type: 'purchase', place: CANTEEN, items: listPurchaseItems([menuItemId]) };
  await sendTransaction(simulator, tap, purchase);
  await sendTransaction(simulator, tap, purchase);

  const difference = walletDifferences.get(tap.child.id) ?? 0;
  walletDifferences.set(tap.child.id, difference + calculateItemsTotal(purchase.items));
}

async function checkWallet({ simulator, context, tap }: ActionInput): Promise<void> {
  const childId = tap.child.id;
  const serverBalance = await getBalance(context.database, childId, 'wallet');
  const balance = serverBalance + (simulator.walletDifferences.get(childId) ?? 0);
  // The page can send transactions up to 24 hours ahead, and the balance includes them.
  const asOf = addHours(simulator.clock.getNow(), 24);
  await simulator.postFeed('balances', [{ childId, accountKind: 'wallet', balance, asOf }]);
}

async function adjustWallet({ simulator, tap }: ActionInput): Promise<void> {
  const amount = simulator.walletDifferences.get(tap.child.id);
  if (!amount) throw new Error('The wallet has no difference; send a purchase twice first');

  await sendTransaction(simulator, tap, {
    type: 'adjustment',
    accountKind: 'wallet',
    amount,
    place: 'Покупка списана дважды',
  });
  simulator.walletDifferences.delete(tap.child.id);
}

export const RECONCILIATION_ACTIONS: Record<string, ChildAction> = {
  importHistory: { label: 'Import history', run: importHistory },
  doublePurchase: { label: 'Send a purchase twice', run: sendPurchaseTwice },
  checkWallet: { label: 'Check the wallet', run: checkWallet },
  adjustWallet: { label: 'Adjust the wallet', run: adjustWallet },
};
