import { TOP_UP_FEE_KOPECKS } from '@balam/contract/limits';
import type { TopUp } from '@balam/contract/topUps';
import type { Database } from '../../infrastructure/database/connection.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import { requireLinkedChild, type LinkedChild } from '../children/access.ts';
import { getBalance } from '../ledger/accountQueries.ts';
import { getCreditId } from '../ledger/entries.ts';
import { findPayers, type Payer } from '../ledger/payers.ts';
import { findEntry } from '../ledger/queries.ts';
import { listPendingRows, listTopUps, updateTopUp, type TopUpRow } from './queries.ts';

function buildTopUp(row: TopUpRow, payer: Payer | undefined, timeZone: string): TopUp {
  const { id, childId, accountKind, amount, creditedAmount, status, failureReason } = row;
  return {
    id,
    childId,
    accountKind,
    amount,
    status,
    failureReason,
    creditedAmount,
    creditedAt: null,
    accountBalance: null,
    fee: TOP_UP_FEE_KOPECKS,
    isDismissed: Boolean(row.isDismissed),
    payerMaskedPhone: payer?.payerMaskedPhone ?? null,
    paymentUrl: payer?.isPaidByCurrentParent ? row.paymentUrl : null,
    createdAt: formatInstant(row.createdAt, timeZone),
  };
}

/** Throws `NOT_FOUND` unless the top-up is of a child who is linked to the parent. */
async function requireTopUp(
  database: Database,
  parentId: number,
  topUpId: string,
): Promise<{ row: TopUpRow; timeZone: string }> {
  const [row] = await listTopUps(database, [topUpId]);
  if (!row) throw new ApiError(NOT_FOUND);
  const { timeZone } = await requireLinkedChild(database, parentId, row.childId);
  return { row, timeZone };
}

export async function getTopUp(
  database: Database,
  parentId: number,
  topUpId: string,
): Promise<TopUp> {
  const { row, timeZone } = await requireTopUp(database, parentId, topUpId);
  const payers = await findPayers(database, [row.id], parentId);
  const topUp = buildTopUp(row, payers.get(row.id), timeZone);
  if (row.status !== 'succeeded') return topUp;

  const credit = await findEntry(database, row.childId, getCreditId(row.id));
  return {
    ...topUp,
    creditedAt: credit ? formatInstant(credit.occurredAt, timeZone) : null,
    accountBalance: await getBalance(database, row.childId, row.accountKind),
  };
}

export async function listPendingTopUps(
  database: Database,
  child: LinkedChild,
  parentId: number,
): Promise<TopUp[]> {
  const rows = await listPendingRows(database, child.id);
  const topUpIds = rows.map((row) => row.id);
  const payers = await findPayers(database, topUpIds, parentId);
  return rows.map((row) => buildTopUp(row, payers.get(row.id), child.timeZone));
}

export async function dismissTopUp(
  database: Database,
  parentId: number,
  topUpId: string,
): Promise<void> {
  const { row } = await requireTopUp(database, parentId, topUpId);
  if (row.parentId !== parentId) throw new ApiError(NOT_FOUND);
  await updateTopUp(database, row.id, { isDismissed: true });
}
