import { paymentRecordSchema, type PaymentRecord } from '@balam/contract/operator';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import {
  isTooFarInFuture,
  rejectFutureInstant,
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import { lockChildren } from '../children/locking.ts';
import { appendLedgerEntries } from '../ledger/ledger.ts';
import type { LedgerEntry } from '../ledger/queries.ts';
import { listTopUps, type TopUpRow } from './queries.ts';

function buildCredit(
  { id, childId, accountKind }: TopUpRow,
  { amount, occurredAt }: PaymentRecord,
): LedgerEntry {
  return {
    id: `top-up-${id}`,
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

async function ingestPayments(
  records: PaymentRecord[],
  { transaction, now, logger }: FeedBatch,
): Promise<RecordOutcome[]> {
  const topUpIds = records.map((record) => record.topUpId);
  const childIds = (await listTopUps(transaction, topUpIds)).map((row) => row.childId);
  await lockChildren(transaction, childIds);

  // Read again, because a status can change until the lock is held.
  const topUpsById = new Map((await listTopUps(transaction, topUpIds)).map((row) => [row.id, row]));
  const changedTopUps = new Set<TopUpRow>();
  const credits: LedgerEntry[] = [];

  const outcomes = records.map((record): RecordOutcome => {
    if (isTooFarInFuture(record.occurredAt, now)) {
      return rejectFutureInstant('occurredAt', record.occurredAt);
    }
    const topUp = topUpsById.get(record.topUpId);
    if (!topUp) return rejectUnknownReference('topUpId', record.topUpId);
    if (topUp.status === 'succeeded' || topUp.status === record.status) return 'duplicate';

    topUp.status = record.status;
    changedTopUps.add(topUp);
    if (record.status === 'failed') return 'accepted';

    if (record.amount !== topUp.amount) {
      logger.warn(
        { topUpId: topUp.id, expectedAmount: topUp.amount, paidAmount: record.amount },
        'Paid amount differs from the top-up',
      );
    }
    topUp.creditedAmount = record.amount;
    credits.push(buildCredit(topUp, record));
    return 'accepted';
  });

  await upsertRows(transaction, 'topUps', [...changedTopUps], ['status', 'creditedAmount']);
  await appendLedgerEntries(transaction, credits, now);
  return outcomes;
}

export const paymentsStream: FeedStream<PaymentRecord> = {
  name: 'payments',
  recordSchema: paymentRecordSchema,
  ingestRecords: ingestPayments,
};
