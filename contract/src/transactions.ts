import { z } from 'zod';
import { ignoreDiscriminatorCase, ignoreLetterCase, optionalTextSchema } from './feed.ts';
import { MAX_AMOUNT_KOPECKS, MAX_PURCHASE_ITEM_COUNT } from './limits.ts';
import { signedKopecksSchema } from './money.ts';
import {
  accountKindSchema,
  cardNumberSchema,
  identifierSchema,
  instantSchema,
  monthSchema,
  unsignedKopecksSchema,
} from './primitives.ts';
import { calculateItemsTotal, purchaseItemSchema } from './purchaseItems.ts';
import { createPageSchema, cursorQuerySchema, idParamsSchema, type Route } from './route.ts';

export const transactionTypeSchema = z.enum([
  'purchase',
  'transit',
  'topup',
  'refund',
  'adjustment',
]);

const transactionSchema = z.object({
  id: z.string(),
  type: transactionTypeSchema,
  accountKind: accountKindSchema,
  amount: z.int(),
  /** For an adjustment, its reason. */
  place: z.string(),
  occurredAt: instantSchema,
  items: z.array(purchaseItemSchema),
  fee: z.int().nullable(),
  /** Set for a top-up that another parent made in the app. */
  payerMaskedPhone: z.string().nullable(),
  isPaidByCurrentParent: z.boolean(),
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

const purchaseRecordSchema = cardRecordSchema
  .extend({
    type: z.literal('purchase'),
    items: purchaseItemsSchema.nullish().transform((items) => items ?? []),
    /** What was debited, after discounts and subsidies. The default is the total of `items`. */
    amount: unsignedKopecksSchema.nullish(),
    accountKind: ignoreLetterCase(accountKindSchema).nullish(),
  })
  .superRefine(({ items, amount }, context) => {
    if (items.length === 0 && typeof amount !== 'number') {
      context.addIssue({
        code: 'custom',
        path: ['items'],
        message: 'must not be empty when amount is absent',
        input: items,
      });
    }
  });

const recordUnionSchema = z.discriminatedUnion('type', [
  purchaseRecordSchema,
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
    type: z.literal('adjustment'),
    amount: signedKopecksSchema,
    accountKind: ignoreLetterCase(accountKindSchema),
  }),
  cardRecordSchema.extend({
    type: z.literal('refusedPurchase'),
    items: purchaseItemsSchema.min(1),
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

export const balanceRecordSchema = z.object({
  childId: identifierSchema,
  accountKind: ignoreLetterCase(accountKindSchema),
  balance: z.int(),
  asOf: instantSchema,
});
export type BalanceRecord = z.infer<typeof balanceRecordSchema>;
