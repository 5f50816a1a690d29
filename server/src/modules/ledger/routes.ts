import { getSpendingRoute } from '@balam/contract/spending';
import { getTransactionRoute, listTransactionsRoute } from '@balam/contract/transactions';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { getLocalMonth, getMonthRange } from '../../infrastructure/schoolTime.ts';
import { getTransaction, listTransactions } from './history.ts';
import { listEntries } from './queries.ts';
import { buildSpending } from './spending.ts';

export function registerLedgerRoutes(app: HttpApp, { database, clock }: ServerContext): void {
  app.route({
    ...listTransactionsRoute,
    handler: ({ child, session, query }) =>
      listTransactions(database, child, session.parentId, query),
  });

  app.route({
    ...getTransactionRoute,
    handler: ({ child, session, params }) =>
      getTransaction(database, child, session.parentId, params.transactionId),
  });

  app.route({
    ...getSpendingRoute,
    handler: async ({ child, query }) => {
      const month = query.month ?? getLocalMonth(clock.getNow(), child.timeZone);
      const entries = await listEntries(database, child.id, getMonthRange(month, child.timeZone));
      return buildSpending(month, entries, child.timeZone);
    },
  });
}
