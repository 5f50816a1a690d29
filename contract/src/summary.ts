import { z } from 'zod';
import { attendanceDaySchema, syncedThroughSchema } from './attendance.ts';
import { dateSchema, instantSchema } from './primitives.ts';
import { idParamsSchema, type Route } from './route.ts';
import { topUpSchema } from './topUps.ts';
import { purchaseItemSchema } from './transactions.ts';

const lunchSchema = z.object({
  items: z.array(purchaseItemSchema),
  total: z.int(),
  paidAt: instantSchema,
});
export type Lunch = z.infer<typeof lunchSchema>;

const summarySchema = z.object({
  date: dateSchema,
  syncedThrough: syncedThroughSchema,
  attendance: attendanceDaySchema,
  lunch: lunchSchema.nullable(),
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
