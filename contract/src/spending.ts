import { z } from 'zod';
import { dateSchema, monthSchema } from './primitives.ts';
import { idParamsSchema, type Route } from './route.ts';

const topItemSchema = z.object({
  menuItemId: z.string(),
  name: z.string(),
  qty: z.number(),
  /** At list price, before discounts. */
  total: z.int(),
});
export type TopItem = z.infer<typeof topItemSchema>;

/** Debits count as positive and refunds as negative. `days` has every date of the month, ascending. */
const spendingSchema = z.object({
  month: monthSchema,
  cafeteriaTotal: z.int(),
  transportTotal: z.int(),
  topUpTotal: z.int(),
  days: z.array(z.object({ date: dateSchema, cafeteria: z.int(), transport: z.int() })),
  topItems: z.array(topItemSchema),
});
export type Spending = z.infer<typeof spendingSchema>;

export const getSpendingRoute = {
  method: 'GET',
  url: '/children/:id/spending',
  schema: {
    summary: "Read a month's totals by day",
    params: idParamsSchema,
    querystring: z.object({ month: monthSchema.optional() }),
    response: { 200: spendingSchema },
  },
} satisfies Route;
