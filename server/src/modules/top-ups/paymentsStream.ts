import { paymentRecordSchema, type PaymentRecord } from '@balam/contract/operator';
import {
  isTooFarInFuture,
  rejectConflict,
  rejectFutureInstant,
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import { lockChildren } from '../children/locking.ts';
import { getCreditId } from '../ledger/entries.ts';
import { appendLedgerEntries } from '../ledger/ledger.ts';
import { findEntriesById, type LedgerEntry } from '../ledger/queries.ts';
import { notifyAboutFailures } from './failureNotifications.ts';
import { listTopUps, saveResults, type TopUpRow } from './queries.ts';

function buildCredit(
  { id, childId, accountKind }: TopUpRow,
  { amount, occurredAt }: PaymentRecord,
): LedgerEntry {
  return {
    id: getCreditId(id),
    childId,
    accountKind,
    amount,
    occurredAt: new Date(occurredAt),
    type: 'topup',
    kind: 'topup',
    place: '',
    itemsJson: '[]',
    contentHash: '',
  };
}

/** A failure up to the time of the credit is an earlier attempt that arrived late. */
function compareWithCredit(
  { status, amount, occurredAt }: PaymentRecord,
  credit: LedgerEntry,
): RecordOutcome {
  if (status === 'succeeded' && amount !== credit.amount) {
    return rejectConflict({
      field: 'amount',
      requirement: `must equal the credited ${credit.amount}`,
      value: amount,
    });
  }
  if (status === 'failed' && new Date(occurredAt) > credit.occurredAt) {
    return rejectConflict({
      field: 'status',
      requirement: `must stay succeeded after the credit of ${credit.occurredAt.toISOString()}`,
      value: status,
    });
  }
  return 'duplicate';
}

async function ingestPayments(
  records: PaymentRecord[],
  { transaction, now, logger }: FeedBatch,
): Promise<RecordOutcome[]> {
  const topUpIds = records.map((record) => record.topUpId);
  const childIds = (await listTopUps(transaction, topUpIds)).map((row) => row.childId);
  await lockChildren(transaction, childIds);

  // Read again, because a status can change until the lock is held.
  const topUpsById = new Map((await listTopUps(transaction, topUpIds)).map((row) => [row.id, row]));
  const creditsById = await findEntriesById(transaction, topUpIds.map(getCreditId));
  const changedTopUps = new Set<TopUpRow>();
  const failedPendingTopUps: TopUpRow[] = [];
  const newCredits: LedgerEntry[] = [];

  const outcomes = records.map((record): RecordOutcome => {
    if (isTooFarInFuture(record.occurredAt, now)) {
      return rejectFutureInstant('occurredAt', record.occurredAt);
    }
    const topUp = topUpsById.get(record.topUpId);
    if (!topUp) return rejectUnknownReference('topUpId', record.topUpId);

    const storedCredit = creditsById.get(getCreditId(topUp.id));
    if (storedCredit) return compareWithCredit(record, storedCredit);
    if (topUp.status === record.status) return 'duplicate';

    changedTopUps.add(topUp);
    if (record.status === 'failed') {
      if (topUp.status === 'pending') failedPendingTopUps.push(topUp);
      topUp.status = 'failed';
      topUp.failureReason = 'declined';
      return 'accepted';
    }

    if (record.amount !== topUp.amount) {
      logger.warn(
        { topUpId: topUp.id, expectedAmount: topUp.amount, paidAmount: record.amount },
        'Paid amount differs from the top-up',
      );
    }
    topUp.status = 'succeeded';
    topUp.failureReason = null;
    topUp.creditedAmount = record.amount;
    const credit = buildCredit(topUp, record);
    creditsById.set(credit.id, credit);
    newCredits.push(credit);
    return 'accepted';
  });

  await saveResults(transaction, [...changedTopUps]);
  await appendLedgerEntries(transaction, newCredits, now);
  // A later record of the request can have overridden a failure.
  const failedTopUps = failedPendingTopUps.filter(({ status }) => status === 'failed');
  await notifyAboutFailures(transaction, failedTopUps, now);
  return outcomes;
}

export const paymentsStream: FeedStream<PaymentRecord> = {
  name: 'payments',
  recordSchema: paymentRecordSchema,
  ingestRecords: ingestPayments,
};
