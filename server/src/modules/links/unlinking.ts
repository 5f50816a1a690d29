import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import { lockChildren } from '../children/locking.ts';
import { deleteNotifications } from '../notifications/inboxQueries.ts';
import { deleteLink } from './queries.ts';

/** Removes the parent's links, inbox items and queued pushes. The children's own data stays. */
export async function unlinkChildren(
  transaction: DatabaseTransaction,
  parentId: number,
  childIds: string[],
): Promise<void> {
  for (const childId of await lockChildren(transaction, childIds)) {
    await deleteLink(transaction, { parentId, childId });
    await deleteNotifications(transaction, { parentId, childId });
  }
}
