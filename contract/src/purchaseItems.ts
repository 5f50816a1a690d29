import { z } from 'zod';
import { MAX_ITEM_QUANTITY } from './limits.ts';
import { identifierSchema, nameSchema, unsignedKopecksSchema } from './primitives.ts';

// A quantity has up to 3 decimals, so arithmetic on it is done in integer thousandths.
const THOUSANDTHS_PER_UNIT = 1000;

function convertToThousandths(qty: number): number {
  return Math.round(qty * THOUSANDTHS_PER_UNIT);
}

export const purchaseItemSchema = z.object({
  menuItemId: identifierSchema,
  name: nameSchema,
  qty: z
    .number()
    .min(1 / THOUSANDTHS_PER_UNIT)
    .max(MAX_ITEM_QUANTITY)
    .refine(
      (qty) => convertToThousandths(qty) / THOUSANDTHS_PER_UNIT === qty,
      'must have at most 3 decimals',
    ),
  price: unsignedKopecksSchema,
});
export type PurchaseItem = z.infer<typeof purchaseItemSchema>;

/** Returns `qty` times `price`, rounded half up to a kopeck. */
export function calculateLineTotal({ qty, price }: PurchaseItem): number {
  return Math.round((convertToThousandths(qty) * price) / THOUSANDTHS_PER_UNIT);
}

export function calculateItemsTotal(items: PurchaseItem[]): number {
  return items.reduce((total, item) => total + calculateLineTotal(item), 0);
}

export function calculateTotalQuantity(items: PurchaseItem[]): number {
  const thousandths = items.reduce((total, { qty }) => total + convertToThousandths(qty), 0);
  return thousandths / THOUSANDTHS_PER_UNIT;
}

/** Returns how much less than the list price of `items` the unsigned `debitedAmount` is. */
export function calculateDiscount(items: PurchaseItem[], debitedAmount: number): number {
  return Math.max(calculateItemsTotal(items) - debitedAmount, 0);
}
