import { getTransactionRoute, listTransactionsRoute } from '@balam/contract/transactions';
import type { ServerContext } from '../../context.ts';
import type { HttpApp } from '../../http/app.ts';
import { getTransaction, listTransactions } from './history.ts';

export function registerLedgerRoutes(app: HttpApp, { database }: ServerContext): void {
  app.route({
    ...listTransactionsRoute,
    handler: ({ child, query }) => listTransactions(database, child, query),
  });

  app.route({
    ...getTransactionRoute,
    handler: ({ child, params }) => getTransaction(database, child, params.transactionId),
  });
}
