import { z } from 'zod';
import { ignoreDiscriminatorCase, ignoreLetterCase } from './feed.ts';
import {
  accountKindSchema,
  cardNumberSchema,
  identifierSchema,
  instantSchema,
  nameSchema,
  unsignedKopecksSchema,
  urlSchema,
} from './primitives.ts';

// Bodies of the calls that the server makes to the operator.

export const verifiedCardSchema = z.object({ childId: identifierSchema });

export const paymentRequestSchema = z.object({
  cardNumber: cardNumberSchema,
  accountKind: accountKindSchema,
  amount: unsignedKopecksSchema,
  returnUrl: urlSchema,
});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

export const createdPaymentSchema = z.object({ providerRef: nameSchema, paymentUrl: urlSchema });
export type CreatedPayment = z.infer<typeof createdPaymentSchema>;

const paymentResultSchema = z.object({
  topUpId: identifierSchema,
  status: z.enum(['succeeded', 'failed']),
  amount: unsignedKopecksSchema,
  occurredAt: instantSchema,
});

export const paymentRecordSchema = paymentResultSchema
  .extend({
    status: ignoreLetterCase(paymentResultSchema.shape.status),
  })
  .superRefine(({ status, amount }, context) => {
    if (status === 'succeeded' && amount === 0) {
      context.addIssue({
        code: 'custom',
        path: ['amount'],
        message: 'must be at least 1 when status is succeeded',
        input: amount,
      });
    }
  });
export type PaymentRecord = z.infer<typeof paymentRecordSchema>;

export const paymentStateSchema = ignoreDiscriminatorCase(
  'status',
  [...paymentResultSchema.shape.status.options, 'pending'],
  z.discriminatedUnion('status', [
    paymentResultSchema,
    z.object({ topUpId: identifierSchema, status: z.literal('pending') }),
  ]),
);
export type PaymentState = z.infer<typeof paymentStateSchema>;

export const banListSchema = z.object({ menuItemIds: z.array(identifierSchema), version: z.int() });
export type BanList = z.infer<typeof banListSchema>;

export const bookingRequestSchema = z.object({
  slotId: identifierSchema,
  childId: identifierSchema,
  status: z.enum(['requested', 'cancelled']),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
