import { z } from 'zod';
import { ignoreDiscriminatorCase, ignoreLetterCase, optionalTextSchema } from './feed.ts';
import { MAX_AMOUNT_KOPECKS, MAX_ITEM_QUANTITY, MAX_PURCHASE_ITEM_COUNT } from './limits.ts';
import {
  accountKindSchema,
  cardNumberSchema,
  identifierSchema,
  instantSchema,
  monthSchema,
  nameSchema,
  unsignedKopecksSchema,
} from './primitives.ts';
import { createPageSchema, cursorQuerySchema, idParamsSchema, type Route } from './route.ts';

export const purchaseItemSchema = z.object({
  menuItemId: identifierSchema,
  name: nameSchema,
  qty: z.int().min(1).max(MAX_ITEM_QUANTITY),
  price: unsignedKopecksSchema,
});
export type PurchaseItem = z.infer<typeof purchaseItemSchema>;

export function calculateItemsTotal(items: PurchaseItem[]): number {
  return items.reduce((total, item) => total + item.qty * item.price, 0);
}

export const transactionTypeSchema = z.enum(['purchase', 'transit', 'topup', 'refund']);

const transactionSchema = z.object({
  id: z.string(),
  type: transactionTypeSchema,
  accountKind: accountKindSchema,
  amount: z.int(),
  place: z.string(),
  occurredAt: instantSchema,
  items: z.array(purchaseItemSchema),
  fee: z.int().nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;
export type TransactionType = Transaction['type'];

export const transactionKindSchema = z.enum(['all', 'cafeteria', 'transport', 'topup']);
export type TransactionKind = z.infer<typeof transactionKindSchema>;

const transactionFilterSchema = cursorQuerySchema.extend({
  kind: transactionKindSchema.default('all'),
  month: monthSchema.optional(),
});
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

export const listTransactionsRoute = {
  method: 'GET',
  url: '/children/:id/transactions',
  schema: {
    summary: "List a child's transactions, newest first",
    params: idParamsSchema,
    querystring: transactionFilterSchema,
    response: { 200: createPageSchema(transactionSchema) },
  },
} satisfies Route;

export const getTransactionRoute = {
  method: 'GET',
  url: '/children/:id/transactions/:transactionId',
  schema: {
    summary: 'Read one transaction',
    params: idParamsSchema.extend({ transactionId: identifierSchema }),
    response: { 200: transactionSchema },
  },
} satisfies Route;

const purchaseItemsSchema = z
  .array(purchaseItemSchema)
  .min(1)
  .max(MAX_PURCHASE_ITEM_COUNT)
  .superRefine((items, context) => {
    const total = calculateItemsTotal(items);
    if (total > MAX_AMOUNT_KOPECKS) {
      context.addIssue({
        code: 'custom',
        message: `must total at most ${MAX_AMOUNT_KOPECKS}`,
        input: total,
      });
    }
  });

const cardRecordSchema = z.object({
  id: identifierSchema.nullish(),
  cardNumber: cardNumberSchema,
  place: optionalTextSchema,
  occurredAt: instantSchema,
});

const recordUnionSchema = z.discriminatedUnion('type', [
  cardRecordSchema.extend({ type: z.literal('purchase'), items: purchaseItemsSchema }),
  cardRecordSchema.extend({
    type: z.literal('transit'),
    amount: unsignedKopecksSchema,
    accountKind: ignoreLetterCase(accountKindSchema).nullish(),
  }),
  cardRecordSchema.extend({
    type: z.literal('topup'),
    amount: unsignedKopecksSchema,
    accountKind: ignoreLetterCase(accountKindSchema),
  }),
  cardRecordSchema.extend({
    type: z.literal('refund'),
    amount: unsignedKopecksSchema,
    accountKind: ignoreLetterCase(accountKindSchema),
    refundedType: ignoreLetterCase(z.enum(['purchase', 'transit'])),
  }),
  cardRecordSchema.extend({
    type: z.literal('refusedPurchase'),
    items: purchaseItemsSchema,
    reason: ignoreLetterCase(z.enum(['banned', 'insufficientFunds'])),
  }),
]);

export const transactionRecordSchema = ignoreDiscriminatorCase(
  'type',
  recordUnionSchema.options.map(({ shape }) => shape.type.value),
  recordUnionSchema,
);
export type TransactionRecord = z.infer<typeof transactionRecordSchema>;
export type RefusedPurchaseRecord = Extract<TransactionRecord, { type: 'refusedPurchase' }>;
