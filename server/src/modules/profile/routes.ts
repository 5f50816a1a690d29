import { deleteAccountRoute, getProfileRoute, updateProfileRoute } from '@balam/contract/profile';
import type { ServerContext } from '../../context.ts';
import type { HttpApp } from '../../http/app.ts';
import { flagAccountForDeletion } from './deletion.ts';
import { buildParent } from './parents.ts';
import { getParent, updateParent } from './queries.ts';

export function registerProfileRoutes(app: HttpApp, context: ServerContext): void {
  const { database } = context;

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

  app.route({
    ...deleteAccountRoute,
    handler: async ({ session }, reply) => {
      await flagAccountForDeletion(context, session.parentId);
      reply.code(204);
    },
  });
}
