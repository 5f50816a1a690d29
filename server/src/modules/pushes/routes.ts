import { registerPushTokenRoute } from '@balam/contract/notifications';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { savePushToken } from './queries.ts';

export function registerPushRoutes(app: HttpApp, { database, clock }: ServerContext): void {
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
