import { MAX_TOP_UP_KOPECKS, MIN_TOP_UP_KOPECKS, TOP_UP_FEE_KOPECKS } from '@balam/contract/limits';
import type { CreatedPayment } from '@balam/contract/operator';
import { paymentReturnRoute, type TopUp, type TopUpRequest } from '@balam/contract/topUps';
import { addSeconds } from 'date-fns';
import { v7 as createTimeOrderedUuid } from 'uuid';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import { enqueueOperatorCall } from '../../infrastructure/outbox/operatorOutbox.ts';
import { formatInstant } from '../../infrastructure/schoolTime.ts';
import { requireLinkedChild } from '../children/access.ts';
import { lockChildren } from '../children/locking.ts';
import { AMOUNT_OUT_OF_RANGE, IDEMPOTENCY_CONFLICT } from './errors.ts';
import { findTopUpByKey, listTopUps, updateTopUp, type TopUpRow } from './queries.ts';

const FIRST_RECONCILIATION_DELAY_SECONDS = 10;

interface NewTopUp extends TopUpRequest {
  parentId: number;
  idempotencyKey: string | undefined;
  createdAt: Date;
}

export function buildTopUp(row: TopUpRow, currentParentId: number, timeZone: string): TopUp {
  const { id, childId, accountKind, amount, creditedAmount, status } = row;
  return {
    id,
    childId,
    accountKind,
    amount,
    creditedAmount,
    status,
    fee: TOP_UP_FEE_KOPECKS,
    paymentUrl: row.parentId === currentParentId ? row.paymentUrl : null,
    createdAt: formatInstant(row.createdAt, timeZone),
  };
}

export async function getTopUp(
  database: Database,
  parentId: number,
  topUpId: string,
): Promise<TopUp> {
  const [row] = await listTopUps(database, [topUpId]);
  if (!row) throw new ApiError(NOT_FOUND);
  const { timeZone } = await requireLinkedChild(database, parentId, row.childId);
  return buildTopUp(row, parentId, timeZone);
}

async function findOrInsertTopUp(
  transaction: DatabaseTransaction,
  topUp: NewTopUp,
): Promise<Pick<TopUpRow, 'id' | 'status'>> {
  const { parentId, idempotencyKey, childId, accountKind, amount } = topUp;
  const storedRow = idempotencyKey && (await findTopUpByKey(transaction, parentId, idempotencyKey));
  if (storedRow) {
    const isSameRequest =
      storedRow.childId === childId &&
      storedRow.accountKind === accountKind &&
      storedRow.amount === amount;
    if (!isSameRequest) throw new ApiError(IDEMPOTENCY_CONFLICT);
    return storedRow;
  }

  const row = { ...topUp, id: createTimeOrderedUuid(), status: 'created' as const };
  await transaction.insertInto('topUps').values(row).execute();
  return row;
}

async function markTopUpPending(
  transaction: DatabaseTransaction,
  { id, childId }: Pick<TopUpRow, 'id' | 'childId'>,
  payment: CreatedPayment,
  now: Date,
): Promise<void> {
  await lockChildren(transaction, [childId]);
  const [row] = await listTopUps(transaction, [id]);
  // A concurrent request or the operator's callback can have changed the status first.
  if (row?.status !== 'created') return;

  await updateTopUp(transaction, id, { ...payment, status: 'pending' });
  await enqueueOperatorCall(
    transaction,
    'payment',
    id,
    addSeconds(now, FIRST_RECONCILIATION_DELAY_SECONDS),
  );
}

export async function createTopUp(
  { database, clock, operatorGateway, settings }: ServerContext,
  parentId: number,
  request: TopUpRequest,
  idempotencyKey?: string,
): Promise<TopUp> {
  const { childId, accountKind, amount } = request;
  const { cardNumber } = await requireLinkedChild(database, parentId, childId);
  if (amount < MIN_TOP_UP_KOPECKS || amount > MAX_TOP_UP_KOPECKS) {
    throw new ApiError(AMOUNT_OUT_OF_RANGE);
  }

  const { id, status } = await runTransaction(database, (transaction) =>
    findOrInsertTopUp(transaction, {
      ...request,
      parentId,
      idempotencyKey,
      createdAt: clock.getNow(),
    }),
  );
  if (status === 'created') {
    const returnUrl = settings.publicUrl.replace(/\/$/, '') + paymentReturnRoute.url;
    const payment = await operatorGateway.createPayment(id, {
      cardNumber,
      accountKind,
      amount,
      returnUrl,
    });
    await runTransaction(database, (transaction) =>
      markTopUpPending(transaction, { id, childId }, payment, clock.getNow()),
    );
  }
  return getTopUp(database, parentId, id);
}
