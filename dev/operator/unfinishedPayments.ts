import type { Database } from '@balam/server/infrastructure/database/connection';
import { enqueueOperatorCall } from '@balam/server/infrastructure/outbox/operatorOutbox';
import { updateTopUp } from '@balam/server/modules/top-ups/queries';
import { subHours } from 'date-fns';
import { z } from 'zod';
import type { Simulator } from './simulator.ts';

export const paymentEndingSchema = z.enum(['decline', 'succeedLate', 'expire']);

/** Ends every payment that has not succeeded, as if the parent had left its page. */
export async function endUnfinishedPayments(
  { payments, clock, postFeed }: Simulator,
  database: Database,
  ending: z.infer<typeof paymentEndingSchema>,
): Promise<void> {
  const now = clock.getNow();
  for (const [topUpId, payment] of payments) {
    if (payment.result?.status === 'succeeded') continue;

    payment.isLost = ending === 'expire';
    payment.result = {
      topUpId,
      status: ending === 'succeedLate' ? 'succeeded' : 'failed',
      amount: payment.amount,
      occurredAt: now.toISOString(),
    };
    // The server expires a lost payment after 24 hours, so its top-up is backdated.
    if (payment.isLost) await updateTopUp(database, topUpId, { createdAt: subHours(now, 24) });

    // Without a callback, the server's next check is brought forward.
    if (ending === 'decline') await postFeed('payments', [payment.result]);
    else await enqueueOperatorCall(database, 'payment', topUpId, now);
  }
}
