import type { Parent } from '@balam/contract/profile';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import {
  deleteParent,
  insertParent,
  lockParentByPhone,
  type NewParent,
  type ParentRow,
} from './queries.ts';

export function buildParent({ id, phone, language, biometricEnabled }: ParentRow): Parent {
  return { id: String(id), phone, language, biometricEnabled: Boolean(biometricEnabled) };
}

/** An account that is flagged for deletion is replaced by an empty one. */
export async function findOrCreateParent(
  transaction: DatabaseTransaction,
  newParent: NewParent,
): Promise<ParentRow> {
  const parent = await lockParentByPhone(transaction, newParent.phone);
  if (parent && !parent.deletionRequestedAt) return parent;
  if (parent) await deleteParent(transaction, parent.id);
  return insertParent(transaction, newParent);
}
