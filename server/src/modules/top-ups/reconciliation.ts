import { ingestBatch } from '../../infrastructure/feed/ingestion.ts';
import type { OperatorCall } from '../../infrastructure/outbox/operatorOutbox.ts';
import { paymentsStream } from './paymentsStream.ts';
import { listTopUps } from './queries.ts';

/** Asks the operator about a pending top-up and applies the answer as if its callback had arrived. */
export const reconcileTopUp: OperatorCall = async (context, topUpId) => {
  const [topUp] = await listTopUps(context.database, [topUpId]);
  if (topUp?.status !== 'pending') return 'done';

  const payment = await context.operatorGateway.getPayment(topUpId);
  if (payment.status === 'pending') return 'retry';

  const { rejections } = await ingestBatch(context, paymentsStream, [payment]);
  return rejections.length === 0 ? 'done' : 'retry';
};
