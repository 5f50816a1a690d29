import { balanceRecordSchema, type BalanceRecord } from '@balam/contract/transactions';
import { compact, groupBy, zip } from 'es-toolkit';
import type { Database } from '../../infrastructure/database/connection.ts';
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
import { findAccounts, getAccountKey, type Account } from './accountQueries.ts';

interface BalanceCheck {
  record: BalanceRecord;
  account: Account;
}

function getRecordKey({ childId, accountKind }: Omit<BalanceRecord, 'balance' | 'asOf'>): string {
  return getAccountKey(childId, accountKind);
}

/** Maps the account key of each of `checks`, which must be distinct, to its change after `asOf`. */
async function sumLaterEntries(
  database: Database,
  checks: BalanceCheck[],
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('transactions')
    .select((builder) => ['childId', 'accountKind', builder.fn.sum<number>('amount').as('total')])
    .where((builder) =>
      builder.or(
        checks.map(({ record, account: { childId, kind, openingBalancesAt } }) => {
          const isLater = builder('childId', '=', childId)
            .and('accountKind', '=', kind)
            .and('occurredAt', '>', new Date(record.asOf));
          return openingBalancesAt ? isLater.and('occurredAt', '>=', openingBalancesAt) : isLater;
        }),
      ),
    )
    .groupBy(['childId', 'accountKind'])
    .execute();
  return new Map(rows.map((row) => [getRecordKey(row), row.total]));
}

/**
 * Maps each record of a known child to the account's balance at `asOf`. It subtracts later entries
 * from the current balance, so the cost does not grow with the account's history.
 */
async function calculateBalances(
  database: Database,
  records: BalanceRecord[],
): Promise<Map<BalanceRecord, number>> {
  const accounts = await findAccounts(
    database,
    records.map((record) => record.childId),
  );
  const checks = records.flatMap((record) => {
    const account = accounts.get(getRecordKey(record));
    return account ? [{ record, account }] : [];
  });

  // A query sums each account once, so the nth query has the nth check of every account.
  const checksByAccount = groupBy(checks, ({ record }) => getRecordKey(record));
  const balances = new Map<BalanceRecord, number>();
  for (const distinctChecks of zip(...Object.values(checksByAccount)).map(compact)) {
    const laterTotals = await sumLaterEntries(database, distinctChecks);
    for (const { record, account } of distinctChecks) {
      balances.set(record, account.balance - (laterTotals.get(getRecordKey(record)) ?? 0));
    }
  }
  return balances;
}

async function ingestBalances(
  records: BalanceRecord[],
  { transaction, now }: FeedBatch,
): Promise<RecordOutcome[]> {
  // The lock keeps a transaction from committing between the reads of the balance and the entries.
  await lockChildren(
    transaction,
    records.map((record) => record.childId),
  );
  const balances = await calculateBalances(transaction, records);

  return records.map((record): RecordOutcome => {
    if (isTooFarInFuture(record.asOf, now)) return rejectFutureInstant('asOf', record.asOf);

    const expectedBalance = balances.get(record);
    if (expectedBalance === undefined) return rejectUnknownReference('childId', record.childId);
    if (record.balance === expectedBalance) return 'accepted';
    return rejectConflict({
      field: 'balance',
      requirement: `must equal the ledger's ${expectedBalance} kopecks`,
      value: record.balance,
    });
  });
}

export const balancesStream: FeedStream<BalanceRecord> = {
  name: 'balances',
  recordSchema: balanceRecordSchema,
  ingestRecords: ingestBalances,
};
