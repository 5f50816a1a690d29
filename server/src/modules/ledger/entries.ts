import { calculateItemsTotal, type PurchaseItem } from '@balam/contract/purchaseItems';
import type { RefusedPurchaseRecord, TransactionRecord } from '@balam/contract/transactions';
import { hashText } from '../../infrastructure/hash.ts';
import type { LedgerEntry, Movement } from './queries.ts';

type EntryContent = Omit<LedgerEntry, 'id' | 'childId' | 'contentHash'>;
export type LedgerRecord = Exclude<TransactionRecord, RefusedPurchaseRecord>;

const CONTENT_HASH_BYTE_COUNT = 16;
const CREDIT_ID_PREFIX = 'top-up-';

function getMovement(record: LedgerRecord): Movement {
  switch (record.type) {
    case 'purchase':
      return {
        kind: 'cafeteria',
        accountKind: record.accountKind ?? 'wallet',
        amount: -(record.amount ?? calculateItemsTotal(record.items)),
      };
    case 'transit':
      return {
        kind: 'transport',
        accountKind: record.accountKind ?? 'transport',
        amount: -record.amount,
      };
    case 'topup':
    case 'adjustment':
      return { kind: record.type, accountKind: record.accountKind, amount: record.amount };
    case 'refund':
      return {
        kind: record.refundedType === 'purchase' ? 'cafeteria' : 'transport',
        accountKind: record.accountKind,
        amount: record.amount,
      };
  }
}

/** Stored hashes identify duplicate records, so the fields and their order must not change. */
function hashContent(
  cardNumber: string,
  { type, kind, place, occurredAt, accountKind, amount, itemsJson }: EntryContent,
): string {
  const fields = [
    type,
    kind,
    cardNumber,
    place,
    occurredAt.getTime(),
    accountKind,
    amount,
    itemsJson,
  ];
  return hashText(JSON.stringify(fields)).toString('hex', 0, CONTENT_HASH_BYTE_COUNT);
}

/**
 * A record without `id` is identified by its content. A purchase with items is hashed as if the
 * wallet had paid their list price, so one receipt has one hash whatever amount is reported for it.
 */
export function buildLedgerEntry(record: LedgerRecord, childId: string): LedgerEntry {
  const items = record.type === 'purchase' ? record.items : [];
  const content: EntryContent = {
    type: record.type,
    place: record.place,
    occurredAt: new Date(record.occurredAt),
    itemsJson: JSON.stringify(items),
    ...getMovement(record),
  };
  const contentHash = hashContent(
    record.cardNumber,
    items.length > 0
      ? { ...content, accountKind: 'wallet', amount: -calculateItemsTotal(items) }
      : content,
  );
  return { id: record.id ?? `content-${contentHash}`, childId, contentHash, ...content };
}

export function parseItems({ itemsJson }: Pick<LedgerEntry, 'itemsJson'>): PurchaseItem[] {
  return JSON.parse(itemsJson) as PurchaseItem[];
}

/** Only the credit of a top-up that was made in the app has no feed record to hash. */
export function isAppTopUp({ contentHash }: LedgerEntry): boolean {
  return contentHash === '';
}

/** Returns the id of the entry that credits a top-up made in the app. */
export function getCreditId(topUpId: string): string {
  return CREDIT_ID_PREFIX + topUpId;
}

export function getTopUpId(credit: LedgerEntry): string {
  return credit.id.slice(CREDIT_ID_PREFIX.length);
}
