import type { CardCredentials, LinkResult } from '@balam/contract/children';
import { DEFAULT_LOW_BALANCE_THRESHOLD_KOPECKS } from '@balam/contract/limits';
import { maskPhone } from '@balam/contract/phone';
import type { ServerContext } from '../../infrastructure/context.ts';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { ApiError, OPERATOR_UNAVAILABLE, UNAUTHORIZED } from '../../infrastructure/http/errors.ts';
import { releaseQuotas, reserveQuotas } from '../../infrastructure/quotas/quotas.ts';
import { lockChildren } from '../children/locking.ts';
import { notifyLinkedParents } from '../notifications/creation.ts';
import { getParent, lockParentByPhone, type ParentRow } from '../profile/queries.ts';
import { CARD_NOT_FOUND, CHILD_ALREADY_LINKED } from './errors.ts';
import { createCardNotFoundError, listFailureQuotas } from './failureQuotas.ts';
import { getChild } from './linkedChildren.ts';
import { listLinkedParents } from './queries.ts';
import { isLinkBlocked } from './revocationQueries.ts';

async function createLink(
  transaction: DatabaseTransaction,
  parent: ParentRow,
  { childId, cardNumber }: { childId: string; cardNumber: string },
  now: Date,
): Promise<void> {
  // The account can be flagged for deletion while the operator verifies the card.
  const lockedParent = await lockParentByPhone(transaction, parent.phone);
  if (lockedParent?.id !== parent.id || lockedParent.deletionRequestedAt) {
    throw new ApiError(UNAUTHORIZED);
  }

  const knownChildIds = await lockChildren(transaction, [childId]);
  if (!knownChildIds.has(childId)) {
    const cause = new Error(`The feed has not sent the verified child ${childId}`);
    throw new ApiError(OPERATOR_UNAVAILABLE, { cause });
  }

  const linkedParents = await listLinkedParents(transaction, [childId]);
  if (linkedParents.some(({ parentId }) => parentId === parent.id)) {
    throw new ApiError(CHILD_ALREADY_LINKED);
  }
  if (await isLinkBlocked(transaction, { childId, cardNumber, phone: parent.phone })) {
    throw new ApiError(CARD_NOT_FOUND);
  }

  const details = {
    type: 'parentLinked',
    at: now.toISOString(),
    maskedPhone: maskPhone(parent.phone),
  } as const;
  await notifyLinkedParents(transaction, [{ childId, details }], now);
  await insertRows(transaction, 'parentChildren', [
    {
      childId,
      parentId: parent.id,
      lowBalanceThreshold: DEFAULT_LOW_BALANCE_THRESHOLD_KOPECKS,
      linkedAt: now,
    },
  ]);
}

export async function linkChild(
  context: ServerContext,
  parentId: number,
  credentials: CardCredentials,
): Promise<LinkResult> {
  const { database, operatorGateway } = context;
  const now = context.clock.getNow();
  const parent = await getParent(database, parentId);
  const failureQuotas = listFailureQuotas(parent.phone, credentials);

  // An attempt counts as a failure until it ends otherwise, so parallel attempts cannot exceed a limit.
  await runTransaction(database, (transaction) => reserveQuotas(transaction, failureQuotas, now));
  let isCredentialFailure = false;
  try {
    const childId = await operatorGateway.verifyCard(credentials);
    if (childId === null) throw new ApiError(CARD_NOT_FOUND);

    const card = { childId, cardNumber: credentials.cardNumber };
    await runTransaction(database, (transaction) => createLink(transaction, parent, card, now));
    const child = await getChild(context, { parentId, childId });
    return { child, linkedByAnotherParent: child.otherParents.length > 0 };
  } catch (error) {
    isCredentialFailure = error instanceof ApiError && error.definition === CARD_NOT_FOUND;
    throw isCredentialFailure ? await createCardNotFoundError(database, failureQuotas, now) : error;
  } finally {
    if (!isCredentialFailure) {
      await runTransaction(database, (transaction) =>
        releaseQuotas(transaction, failureQuotas, now),
      );
    }
  }
}
