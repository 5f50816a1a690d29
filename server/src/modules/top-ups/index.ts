import type { Feature } from '../../infrastructure/feature.ts';
import { createOperatorConsumer } from '../../infrastructure/outbox/operatorOutbox.ts';
import { paymentsStream } from './paymentsStream.ts';
import { reconcileTopUp } from './reconciliation.ts';
import { registerTopUpRoutes } from './routes.ts';

export const topUpsFeature: Feature = {
  registerRoutes: registerTopUpRoutes,
  feedStreams: [paymentsStream],
  createOutboxConsumers: () => [createOperatorConsumer('payment', reconcileTopUp)],
};
