import { listLoansRoute, loanRecordSchema } from '@balam/contract/library';
import type { Feature } from '../../infrastructure/feature.ts';
import { createUpsertStream } from '../../infrastructure/feed/upsertStream.ts';
import { getLocalDate } from '../../infrastructure/schoolTime.ts';
import { listUnreturnedLoans } from './queries.ts';
import { libraryReminderJob } from './reminders.ts';

const loansStream = createUpsertStream({
  name: 'library-loans',
  recordSchema: loanRecordSchema,
  table: 'libraryLoans',
  keyColumns: ['id'],
  reference: { column: 'childId', table: 'children' },
  deletion: 'removeRow',
  buildRow: (record) => record,
});

export const libraryFeature: Feature = {
  feedStreams: [loansStream],
  jobs: [libraryReminderJob],
  registerRoutes(app, { database, clock }) {
    app.route({
      ...listLoansRoute,
      handler: async ({ child }) => {
        const today = getLocalDate(clock.getNow(), child.timeZone);
        const loans = await listUnreturnedLoans(database, child.id);
        return { items: loans.map((loan) => ({ ...loan, isOverdue: loan.dueAt < today })) };
      },
    });
  },
};
