import { maskPhone } from '@balam/contract/phone';
import type { Transaction } from '@balam/contract/transactions';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';

export type Payer = Pick<Transaction, 'payerMaskedPhone' | 'isPaidByCurrentParent'>;

/** Maps each of `topUpIds` to its payer as `currentParentId` sees them, unless their account is deleted. */
export async function findPayers(
  database: Database,
  topUpIds: string[],
  currentParentId: number,
): Promise<Map<string, Payer>> {
  if (topUpIds.length === 0) return new Map();

  const rows = await database
    .selectFrom('topUps')
    .innerJoin('parents', 'parents.id', 'topUps.parentId')
    .select(['topUps.id', 'parentId', 'phone'])
    .where(buildInCondition('topUps.id', topUpIds))
    .where('deletionRequestedAt', 'is', null)
    .execute();
  return new Map(
    rows.map(({ id, parentId, phone }) => {
      const isPaidByCurrentParent = parentId === currentParentId;
      const payerMaskedPhone = isPaidByCurrentParent ? null : maskPhone(phone);
      return [id, { isPaidByCurrentParent, payerMaskedPhone }];
    }),
  );
}
