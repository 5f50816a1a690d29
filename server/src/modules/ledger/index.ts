import type { Feature } from '../../infrastructure/feature.ts';
import { balancesStream } from './balancesStream.ts';
import { registerLedgerRoutes } from './routes.ts';
import { transactionsStream } from './transactionsStream.ts';

export const ledgerFeature: Feature = {
  registerRoutes: registerLedgerRoutes,
  feedStreams: [transactionsStream, balancesStream],
};
