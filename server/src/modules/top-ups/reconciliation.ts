import { addMilliseconds, differenceInHours } from 'date-fns';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ServerContext } from '../../infrastructure/context.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { ingestBatch } from '../../infrastructure/feed/ingestion.ts';
import { calculateRetryTime } from '../../infrastructure/outbox/backoff.ts';
import {
  enqueueOperatorCall,
  type OperatorCall,
} from '../../infrastructure/outbox/operatorOutbox.ts';
import { lockChildren } from '../children/locking.ts';
import { notifyAboutFailures } from './failureNotifications.ts';
import { paymentsStream } from './paymentsStream.ts';
import { listTopUps, saveResults, type TopUpRow } from './queries.ts';

const FIRST_DELAY_MS = 10_000;
const MAX_PENDING_DELAY_MS = 2 * millisecondsInMinute;
const MAX_FAILED_DELAY_MS = millisecondsInHour;
const LIFETIME_HOURS = 24;

export function scheduleReconciliation(
  transaction: DatabaseTransaction,
  topUpId: string,
  now: Date,
): Promise<void> {
  return enqueueOperatorCall(transaction, 'payment', topUpId, addMilliseconds(now, FIRST_DELAY_MS));
}

function expireTopUp({ database, clock }: ServerContext, { id, childId }: TopUpRow): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockChildren(transaction, [childId]);
    const [topUp] = await listTopUps(transaction, [id]);
    if (topUp?.status !== 'created' && topUp?.status !== 'pending') return;

    const expiredTopUp: TopUpRow = { ...topUp, status: 'failed', failureReason: 'expired' };
    await saveResults(transaction, [expiredTopUp]);
    if (topUp.status === 'pending') {
      await notifyAboutFailures(transaction, [expiredTopUp], clock.getNow());
    }
  });
}

/** Applies the operator's answer as if its callback had arrived, and returns whether it is final. */
async function checkPayment(context: ServerContext, topUp: TopUpRow): Promise<boolean> {
  const payment = await context.operatorGateway.getPayment(topUp.id);
  const isExpired = differenceInHours(context.clock.getNow(), topUp.createdAt) >= LIFETIME_HOURS;

  if (!payment || payment.status === 'pending') {
    if (isExpired) await expireTopUp(context, topUp);
    return isExpired;
  }
  const { rejections } = await ingestBatch(context, paymentsStream, [payment]);
  return rejections.length === 0 && (payment.status === 'succeeded' || isExpired);
}

/** Asks about a top-up until it succeeds or expires, because a failed payment can still succeed. */
export const reconcileTopUp: OperatorCall = async (context, topUpId, attemptCount) => {
  const [topUp] = await listTopUps(context.database, [topUpId]);
  if (!topUp || topUp.status === 'succeeded') return 'done';

  try {
    if (await checkPayment(context, topUp)) return 'done';
  } catch (error) {
    context.logger.warn({ err: error, topUpId }, 'Payment check failed and will be retried');
  }
  const backoff = {
    initialDelayMs: 2 * FIRST_DELAY_MS,
    maxDelayMs: topUp.status === 'failed' ? MAX_FAILED_DELAY_MS : MAX_PENDING_DELAY_MS,
  };
  return calculateRetryTime(backoff, attemptCount, context.clock.getNow());
};
