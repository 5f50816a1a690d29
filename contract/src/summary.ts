import { z } from 'zod';
import { attendanceDaySchema, syncedThroughSchema } from './attendance.ts';
import { dateSchema, instantSchema } from './primitives.ts';
import { purchaseItemSchema } from './purchaseItems.ts';
import { idParamsSchema, type Route } from './route.ts';
import { topUpSchema } from './topUps.ts';

const lunchSchema = z.object({
  items: z.array(purchaseItemSchema),
  /** What was debited. */
  total: z.int(),
  discountTotal: z.int(),
  /** The day's cafeteria refunds since `paidAt`. */
  refundedTotal: z.int(),
  paidAt: instantSchema,
});
export type Lunch = z.infer<typeof lunchSchema>;

const refusedPurchaseSchema = z.object({
  occurredAt: instantSchema,
  items: z.array(purchaseItemSchema),
  total: z.int(),
});
export type RefusedPurchase = z.infer<typeof refusedPurchaseSchema>;

const summarySchema = z.object({
  date: dateSchema,
  syncedThrough: syncedThroughSchema,
  attendance: attendanceDaySchema,
  lunch: lunchSchema.nullable(),
  /** The day's last refusal for insufficient funds, until the wallet is credited. */
  refusedPurchase: refusedPurchaseSchema.nullable(),
  pendingTopUps: z.array(topUpSchema),
  estimatedRemainingDayCount: z.int().nullable(),
});
export type Summary = z.infer<typeof summarySchema>;

export const getSummaryRoute = {
  method: 'GET',
  url: '/children/:id/summary',
  schema: {
    summary: "Read a child's current day",
    params: idParamsSchema,
    response: { 200: summarySchema },
  },
} satisfies Route;
