import { z } from 'zod';
import { accountKindSchema, identifierSchema, instantSchema, nameSchema } from './primitives.ts';
import { idParamsSchema, type Route } from './route.ts';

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

export const paymentReturnRoute = {
  method: 'GET',
  url: '/payment-return',
  config: { access: 'public' },
  schema: { summary: 'The static page at which a payment ends', response: { 200: z.string() } },
} satisfies Route;
