import { hasLeftSchool } from '@balam/contract/children';
import { MAX_TOP_UP_KOPECKS, MIN_TOP_UP_KOPECKS } from '@balam/contract/limits';
import type { CreatedPayment } from '@balam/contract/operator';
import { paymentReturnRoute, type TopUp, type TopUpRequest } from '@balam/contract/topUps';
import { millisecondsInHour } from 'date-fns/constants';
import { v7 as createTimeOrderedUuid } from 'uuid';
import type { ServerContext } from '../../infrastructure/context.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { ApiError } from '../../infrastructure/http/errors.ts';
import { reserveQuotas } from '../../infrastructure/quotas/quotas.ts';
import { getLocalDate } from '../../infrastructure/schoolTime.ts';
import { requireLinkedChild } from '../children/access.ts';
import { lockChildren } from '../children/locking.ts';
import { AMOUNT_OUT_OF_RANGE, CHILD_LEFT, IDEMPOTENCY_CONFLICT } from './errors.ts';
import { findTopUpByKey, listTopUps, updateTopUp, type TopUpRow } from './queries.ts';
import { scheduleReconciliation } from './reconciliation.ts';
import { getTopUp } from './topUps.ts';

const HOURLY_LIMIT_PER_PARENT = 30;

interface NewTopUp extends TopUpRequest {
  parentId: number;
  idempotencyKey: string | undefined;
  createdAt: Date;
}

async function findOrInsertTopUp(
  transaction: DatabaseTransaction,
  topUp: NewTopUp,
): Promise<Pick<TopUpRow, 'id' | 'status'>> {
  const { parentId, idempotencyKey, childId, accountKind, amount, createdAt } = topUp;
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
  await reserveQuotas(
    transaction,
    [{ key: `top-up:${parentId}`, limit: HOURLY_LIMIT_PER_PARENT, windowMs: millisecondsInHour }],
    createdAt,
  );
  return row;
}

async function markTopUpPending(
  transaction: DatabaseTransaction,
  { id, childId }: Pick<TopUpRow, 'id' | 'childId'>,
  payment: CreatedPayment,
): Promise<void> {
  await lockChildren(transaction, [childId]);
  const [row] = await listTopUps(transaction, [id]);
  // A concurrent request or the operator's callback can have changed the status first.
  if (row?.status !== 'created') return;

  await updateTopUp(transaction, id, { ...payment, status: 'pending' });
}

export async function createTopUp(
  { database, clock, operatorGateway, settings }: ServerContext,
  parentId: number,
  request: TopUpRequest,
  idempotencyKey?: string,
): Promise<TopUp> {
  const { childId, accountKind, amount } = request;
  const now = clock.getNow();
  const child = await requireLinkedChild(database, parentId, childId);
  if (hasLeftSchool(child, getLocalDate(now, child.timeZone))) throw new ApiError(CHILD_LEFT);
  if (amount < MIN_TOP_UP_KOPECKS || amount > MAX_TOP_UP_KOPECKS) {
    throw new ApiError(AMOUNT_OUT_OF_RANGE);
  }

  const newTopUp = { ...request, parentId, idempotencyKey, createdAt: now };
  const { id, status } = await runTransaction(database, async (transaction) => {
    const row = await findOrInsertTopUp(transaction, newTopUp);
    if (row.status === 'created') await scheduleReconciliation(transaction, row.id, now);
    return row;
  });
  if (status === 'created') {
    const payment = await operatorGateway.createPayment(id, {
      cardNumber: child.cardNumber,
      accountKind,
      amount,
      returnUrl: settings.publicUrl.replace(/\/$/, '') + paymentReturnRoute.url,
    });
    await runTransaction(database, (transaction) =>
      markTopUpPending(transaction, { id, childId }, payment),
    );
  }
  return getTopUp(database, parentId, id);
}
