import {
  getUnreadCountRoute,
  listNotificationsRoute,
  markInboxReadRoute,
  markNotificationsReadRoute,
} from '@balam/contract/notifications';
import type { ServerContext } from '../../infrastructure/context.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { getRequestLanguage } from '../../infrastructure/http/language.ts';
import { getInboxPage } from './inbox.ts';
import { countUnreadNotifications, markInboxRead, markNotificationsRead } from './inboxQueries.ts';

export function registerNotificationRoutes(app: HttpApp, context: ServerContext): void {
  const { database } = context;

  app.route({
    ...listNotificationsRoute,
    handler: (request) =>
      getInboxPage(
        context,
        { ...request.session, language: getRequestLanguage(request) },
        request.query.cursor,
      ),
  });

  app.route({
    ...getUnreadCountRoute,
    handler: async ({ session }) => ({
      unreadCount: await countUnreadNotifications(database, session.parentId),
    }),
  });

  app.route({
    ...markNotificationsReadRoute,
    handler: async ({ session, body }, reply) => {
      // This and read-all lock the two indexes in opposite orders, so either can lose a deadlock.
      await runTransaction(database, (transaction) =>
        markNotificationsRead(transaction, session.parentId, body.ids),
      );
      reply.code(204);
    },
  });

  app.route({
    ...markInboxReadRoute,
    handler: async ({ session, body }, reply) => {
      await runTransaction(database, (transaction) =>
        markInboxRead(transaction, session.parentId, body.newestId),
      );
      reply.code(204);
    },
  });
}
