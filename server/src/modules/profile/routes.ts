import { getProfileRoute, updateProfileRoute } from '@balam/contract/profile';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { buildParent } from './parents.ts';
import { getParent, updateParent } from './queries.ts';

export function registerProfileRoutes(app: HttpApp, { database }: ServerContext): void {
  app.route({
    ...getProfileRoute,
    handler: async ({ session }) => buildParent(await getParent(database, session.parentId)),
  });

  app.route({
    ...updateProfileRoute,
    handler: async ({ session, body }) => {
      if (Object.keys(body).length > 0) await updateParent(database, session.parentId, body);
      return buildParent(await getParent(database, session.parentId));
    },
  });
}
