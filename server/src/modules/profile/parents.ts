import type { Parent } from '@balam/contract/profile';
import type { DatabaseTransaction } from '../../database/transaction.ts';
import { insertParent, lockParentByPhone, type NewParent, type ParentRow } from './queries.ts';

export function buildParent({ id, phone, language, biometricEnabled }: ParentRow): Parent {
  return { id: String(id), phone, language, biometricEnabled: Boolean(biometricEnabled) };
}

export async function findOrCreateParent(
  transaction: DatabaseTransaction,
  newParent: NewParent,
): Promise<ParentRow> {
  const parent = await lockParentByPhone(transaction, newParent.phone);
  return parent ?? insertParent(transaction, newParent);
}
