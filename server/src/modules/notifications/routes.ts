import {
  getUnreadCountRoute,
  listNotificationsRoute,
  markInboxReadRoute,
  markNotificationsReadRoute,
  registerPushTokenRoute,
} from '@balam/contract/notifications';
import type { ServerContext } from '../../context.ts';
import type { HttpApp } from '../../http/app.ts';
import { getRequestLanguage } from '../../http/language.ts';
import { getInboxPage } from './inbox.ts';
import { countUnreadNotifications, markNotificationsRead } from './inboxQueries.ts';
import { savePushToken } from './pushQueries.ts';

export function registerNotificationRoutes(app: HttpApp, { database, clock }: ServerContext): void {
  app.route({
    ...listNotificationsRoute,
    handler: (request) =>
      getInboxPage(
        database,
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
      await markNotificationsRead(database, session.parentId, body);
      reply.code(204);
    },
  });

  app.route({
    ...markInboxReadRoute,
    handler: async ({ session, body }, reply) => {
      await markNotificationsRead(database, session.parentId, body);
      reply.code(204);
    },
  });

  app.route({
    ...registerPushTokenRoute,
    handler: async ({ session, body }, reply) => {
      await savePushToken(database, {
        ...body,
        sessionId: session.id,
        parentId: session.parentId,
        registeredAt: clock.getNow(),
      });
      reply.code(204);
    },
  });
}
