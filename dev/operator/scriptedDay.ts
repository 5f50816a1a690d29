import type { LoanRecord } from '@balam/contract/library';
import { getDatePart, shiftDate } from '@balam/contract/wallClock';
import type { ServerContext } from '@balam/server/infrastructure/context';
import { getLocalDate } from '@balam/server/infrastructure/schoolTime';
import { getBalance } from '@balam/server/modules/ledger/accountQueries';
import { sendLibraryReminders } from '@balam/server/modules/library/reminders';
import { delay } from 'es-toolkit';
import { SAMPLE_SCHOOL } from '../sample-data/children.ts';
import { CANTEEN } from '../sample-data/schoolDays.ts';
import type { Simulator } from './simulator.ts';
import {
  listPurchaseItems,
  sendAttendanceEvent,
  sendPurchase,
  sendTransaction,
  type CardTap,
} from './terminals.ts';

const STEP_INTERVAL_MS = 2000;
const LOW_BALANCE_KOPECKS = 5000;

/** Causes one push of each kind in turn: entry, spend, low balance, library due and top-up. */
export async function playScriptedDay(
  simulator: Simulator,
  context: ServerContext,
  tap: CardTap,
): Promise<void> {
  const childId = tap.child.id;

  async function spendToLowBalance(): Promise<void> {
    const price = Math.max(
      (await getBalance(context.database, childId, 'wallet')) - LOW_BALANCE_KOPECKS,
      0,
    );
    await sendTransaction(simulator, tap, {
      type: 'purchase',
      place: CANTEEN,
      items: [{ menuItemId: 'breakfasts', name: 'Абонемент на завтраки', qty: 1, price }],
    });
  }

  async function remindAboutBook(): Promise<void> {
    const today = getLocalDate(simulator.clock.getNow(), SAMPLE_SCHOOL.timeZone);
    const loan: LoanRecord = {
      id: crypto.randomUUID(),
      childId,
      title: 'Су анасы',
      author: 'Габдулла Тукай',
      issuedAt: getDatePart(tap.instant),
      dueAt: shiftDate(today, 3),
      returnedAt: null,
    };
    await simulator.postFeed('library-loans', [loan]);
    await sendLibraryReminders(context, SAMPLE_SCHOOL.timeZone);
  }

  const steps: (() => Promise<void>)[] = [
    () => sendAttendanceEvent(simulator, tap, 'in'),
    () => sendPurchase(simulator, tap, listPurchaseItems(['m17', 'm21'])),
    spendToLowBalance,
    remindAboutBook,
    () =>
      sendTransaction(simulator, tap, {
        type: 'topup',
        place: 'Онлайн-банк',
        accountKind: 'wallet',
        amount: 50_000,
      }),
  ];
  for (const [index, runStep] of steps.entries()) {
    if (index > 0) await delay(STEP_INTERVAL_MS);
    await runStep();
  }
}
