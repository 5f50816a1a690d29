import { z } from 'zod';

const errorCodeSchema = z.enum([
  'VALIDATION_FAILED',
  'UNAUTHORIZED',
  'NOT_FOUND',
  'PAYLOAD_TOO_LARGE',
  'RATE_LIMITED',
  'INTERNAL_ERROR',
  'DATABASE_UNAVAILABLE',
  'APP_OUTDATED',
  'INVALID_PHONE',
  'RESEND_TOO_SOON',
  'PHONE_LOCKED',
  'SMS_UNAVAILABLE',
  'WRONG_CODE',
  'CODE_EXPIRED',
  'CARD_NOT_FOUND',
  'CHILD_ALREADY_LINKED',
  'OPERATOR_UNAVAILABLE',
  'AMOUNT_OUT_OF_RANGE',
  'IDEMPOTENCY_CONFLICT',
  'CHILD_LEFT',
  'MENU_ITEM_INACTIVE',
  'SLOT_FULL',
  'SLOT_STARTED',
  'AGE_OUT_OF_RANGE',
  'ALREADY_BOOKED',
  'BOOKING_NOT_CANCELLABLE',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  remainingAttempts: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
  /** With `RESEND_TOO_SOON`: the last code has signed in, so there is none to enter. */
  isCodeUsed: z.boolean().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
