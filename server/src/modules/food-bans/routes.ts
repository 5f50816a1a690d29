import { allowMenuItemRoute, banMenuItemRoute, getMenuRoute } from '@balam/contract/foodBans';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { setBan } from './bans.ts';
import { listMenu } from './menu.ts';

export function registerFoodBanRoutes(app: HttpApp, context: ServerContext): void {
  app.route({
    ...getMenuRoute,
    handler: async ({ session, child }) => ({
      items: await listMenu(context.database, child, session.parentId),
    }),
  });

  app.route({
    ...banMenuItemRoute,
    handler: async ({ session: { parentId }, child, params: { menuItemId } }, reply) => {
      await setBan(context, { child, parentId, menuItemId, isBanned: true });
      reply.code(204);
    },
  });

  app.route({
    ...allowMenuItemRoute,
    handler: async ({ session: { parentId }, child, params: { menuItemId } }, reply) => {
      await setBan(context, { child, parentId, menuItemId, isBanned: false });
      reply.code(204);
    },
  });
}
