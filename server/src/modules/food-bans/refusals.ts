import type { RefusedPurchaseRecord } from '@balam/contract/transactions';
import { insertMissingRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import type { RecordOutcome } from '../../infrastructure/feed/stream.ts';

export interface Refusal extends RefusedPurchaseRecord {
  childId: string;
}

/** Stores a refused purchase and notes its time on the bans that caused it. It moves no money. */
export async function recordRefusal(
  transaction: DatabaseTransaction,
  refusal: Refusal,
): Promise<RecordOutcome> {
  const { childId, reason } = refusal;
  const occurredAt = new Date(refusal.occurredAt);
  const menuItemIds = refusal.items.map((item) => item.menuItemId);

  const insertedCount = await insertMissingRows(
    transaction,
    'refusedItems',
    menuItemIds.map((menuItemId) => ({ childId, menuItemId, reason, occurredAt })),
  );
  if (insertedCount === 0) return 'duplicate';

  if (reason === 'banned') {
    await transaction
      .updateTable('foodBans')
      .set({ lastRefusedAt: occurredAt })
      .where('childId', '=', childId)
      .where(buildInCondition('menuItemId', menuItemIds))
      .where((builder) => builder('lastRefusedAt', 'is', null).or('lastRefusedAt', '<', occurredAt))
      .execute();
  }
  return 'accepted';
}
