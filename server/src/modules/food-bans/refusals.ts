import type { RefusedPurchaseRecord } from '@balam/contract/transactions';
import type { DatabaseTransaction } from '../../database/transaction.ts';
import type { RecordOutcome } from '../feed/stream.ts';

export interface Refusal extends RefusedPurchaseRecord {
  childId: string;
}

/** Stores one row for each item of a refused purchase. A refusal moves no money. */
export async function recordRefusal(
  transaction: DatabaseTransaction,
  { childId, items, reason, occurredAt }: Refusal,
): Promise<RecordOutcome> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('refusedItems')
    .ignore()
    .values(
      items.map(({ menuItemId }) => ({
        childId,
        menuItemId,
        reason,
        occurredAt: new Date(occurredAt),
      })),
    )
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows ? 'accepted' : 'duplicate';
}
