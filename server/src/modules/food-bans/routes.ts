import { allowMenuItemRoute, banMenuItemRoute, getMenuRoute } from '@balam/contract/foodBans';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { listMenu, setBan } from './bans.ts';

export function registerFoodBanRoutes(app: HttpApp, context: ServerContext): void {
  app.route({
    ...getMenuRoute,
    handler: async ({ session, child }) => ({
      items: await listMenu(context.database, child, session.parentId),
    }),
  });

  for (const route of [banMenuItemRoute, allowMenuItemRoute]) {
    app.route({
      ...route,
      handler: async ({ session, child, params }, reply) => {
        await setBan(context, {
          child,
          parentId: session.parentId,
          menuItemId: params.menuItemId,
          isBanned: route === banMenuItemRoute,
        });
        reply.code(204);
      },
    });
  }
}
