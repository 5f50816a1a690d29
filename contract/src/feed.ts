import { z } from 'zod';

const rejectionCodeSchema = z.enum(['INVALID_RECORD', 'UNKNOWN_REFERENCE', 'CONFLICT']);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

export const feedResultSchema = z.object({
  acceptedCount: z.int(),
  duplicateCount: z.int(),
  rejections: z.array(z.object({ index: z.int(), code: rejectionCodeSchema, message: z.string() })),
});
export type FeedResult = z.infer<typeof feedResultSchema>;
