import type { ServerContext } from '../../infrastructure/context.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import { DAILY, type Job } from '../../infrastructure/jobs/scheduler.ts';
import { deleteParentSessions } from '../auth/sessionQueries.ts';
import { listLinkedChildren } from '../links/queries.ts';
import { unlinkChildren } from '../links/unlinking.ts';
import { deleteFlaggedParents, updateParent } from '../profile/queries.ts';

/** Unlinks at once, so a flagged account gets no notifications and other parents no longer see it. */
export function flagAccountForDeletion(
  { database, clock }: ServerContext,
  parentId: number,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await updateParent(transaction, parentId, { deletionRequestedAt: clock.getNow() });
    await deleteParentSessions(transaction, parentId);
    const children = await listLinkedChildren(transaction, parentId);
    await unlinkChildren(
      transaction,
      parentId,
      children.map((child) => child.childId),
    );
  });
}

export const accountDeletionJob: Job = {
  name: 'delete-flagged-accounts',
  cronPattern: DAILY,
  run: ({ database }) => deleteFlaggedParents(database),
};
