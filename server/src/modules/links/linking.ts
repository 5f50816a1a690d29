import type { CardCredentials, LinkResult } from '@balam/contract/children';
import { DEFAULT_LOW_BALANCE_THRESHOLD_KOPECKS } from '@balam/contract/limits';
import { maskPhone } from '@balam/contract/phone';
import { millisecondsInDay } from 'date-fns/constants';
import type { ServerContext } from '../../infrastructure/context.ts';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { hashText } from '../../infrastructure/hash.ts';
import { ApiError, OPERATOR_UNAVAILABLE, UNAUTHORIZED } from '../../infrastructure/http/errors.ts';
import { releaseQuotas, reserveQuotas, type Quota } from '../../infrastructure/quotas/quotas.ts';
import { lockChildren } from '../children/locking.ts';
import { notifyLinkedParents } from '../notifications/creation.ts';
import { getParent, lockParentByPhone, type ParentRow } from '../profile/queries.ts';
import { CARD_NOT_FOUND, CHILD_ALREADY_LINKED } from './errors.ts';
import { getChild } from './linkedChildren.ts';
import { isLinkRevoked, listLinkedParents } from './queries.ts';

const DAILY_FAILURE_LIMIT_PER_PHONE = 5;
const DAILY_FAILURE_LIMIT_PER_CARD = 10;

async function createLink(
  transaction: DatabaseTransaction,
  parent: ParentRow,
  childId: string,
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

  if (await isLinkRevoked(transaction, childId, hashText(parent.phone))) {
    throw new ApiError(CARD_NOT_FOUND);
  }

  const linkedParents = await listLinkedParents(transaction, [childId]);
  if (linkedParents.some(({ parentId }) => parentId === parent.id)) {
    throw new ApiError(CHILD_ALREADY_LINKED);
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
  const failureQuotas: Quota[] = [
    {
      key: `link-phone:${parent.phone}`,
      limit: DAILY_FAILURE_LIMIT_PER_PHONE,
      windowMs: millisecondsInDay,
    },
    {
      key: `link-card:${credentials.cardNumber}`,
      limit: DAILY_FAILURE_LIMIT_PER_CARD,
      windowMs: millisecondsInDay,
    },
  ];

  // An attempt counts as a failure until it ends otherwise, so parallel attempts cannot exceed a limit.
  await runTransaction(database, (transaction) => reserveQuotas(transaction, failureQuotas, now));
  let isCredentialFailure = false;
  try {
    const childId = await operatorGateway.verifyCard(credentials);
    if (childId === null) throw new ApiError(CARD_NOT_FOUND);

    await runTransaction(database, (transaction) => createLink(transaction, parent, childId, now));
    const child = await getChild(context, { parentId, childId });
    return { child, linkedByAnotherParent: child.otherParents.length > 0 };
  } catch (error) {
    isCredentialFailure = error instanceof ApiError && error.definition === CARD_NOT_FOUND;
    throw error;
  } finally {
    if (!isCredentialFailure) {
      await runTransaction(database, (transaction) =>
        releaseQuotas(transaction, failureQuotas, now),
      );
    }
  }
}
