import { z } from 'zod';
import { accountKindSchema, identifierSchema, instantSchema, nameSchema } from './primitives.ts';
import { idParamsSchema, NO_CONTENT, type Route } from './route.ts';

const topUpRequestSchema = z.object({
  childId: identifierSchema,
  accountKind: accountKindSchema,
  amount: z.int(),
});
export type TopUpRequest = z.infer<typeof topUpRequestSchema>;

export const topUpSchema = topUpRequestSchema.extend({
  id: z.string(),
  fee: z.int(),
  status: z.enum(['created', 'pending', 'succeeded', 'failed']),
  /** What the operator confirmed and the account received; null until then. */
  creditedAmount: z.int().nullable(),
  creditedAt: instantSchema.nullable(),
  /** The account's current balance; null until the top-up is credited. */
  accountBalance: z.int().nullable(),
  /** `declined` is the operator's answer; `expired` means that it gave none in 24 hours. */
  failureReason: z.enum(['declined', 'expired']).nullable(),
  isDismissed: z.boolean(),
  /** Set when another parent created the top-up. */
  payerMaskedPhone: z.string().nullable(),
  /** Null for anyone but the parent who created the top-up. */
  paymentUrl: z.string().nullable(),
  createdAt: instantSchema,
});
export type TopUp = z.infer<typeof topUpSchema>;

export const createTopUpRoute = {
  method: 'POST',
  url: '/topups',
  schema: {
    summary: 'Start a top-up',
    headers: z.looseObject({ 'idempotency-key': nameSchema.optional() }),
    body: topUpRequestSchema,
    response: { 201: topUpSchema },
  },
} satisfies Route;

export const getTopUpRoute = {
  method: 'GET',
  url: '/topups/:id',
  schema: { summary: 'Read a top-up', params: idParamsSchema, response: { 200: topUpSchema } },
} satisfies Route;

export const dismissTopUpRoute = {
  method: 'POST',
  url: '/topups/:id/dismiss',
  schema: {
    summary: "Hide the caller's unfinished top-up",
    params: idParamsSchema,
    response: NO_CONTENT,
  },
} satisfies Route;

export const paymentReturnRoute = {
  method: 'GET',
  url: '/payment-return',
  config: { access: 'public' },
  schema: { summary: 'The static page at which a payment ends', response: { 200: z.string() } },
} satisfies Route;
