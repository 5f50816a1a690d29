import {
  linkChildRoute,
  listChildrenRoute,
  unlinkChildRoute,
  updateChildSettingsRoute,
} from '@balam/contract/children';
import type { ServerContext } from '../../infrastructure/context.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { listChildren } from './linkedChildren.ts';
import { linkChild } from './linking.ts';
import { updateChildSettings } from './settings.ts';
import { unlinkChildren } from './unlinking.ts';

export function registerLinkRoutes(app: HttpApp, context: ServerContext): void {
  app.route({
    ...listChildrenRoute,
    handler: async ({ session }) => ({ items: await listChildren(context, session.parentId) }),
  });

  app.route({
    ...linkChildRoute,
    handler: ({ session, body }, reply) => {
      reply.code(201);
      return linkChild(context, session.parentId, body);
    },
  });

  app.route({
    ...updateChildSettingsRoute,
    handler: ({ session, child, body }) =>
      updateChildSettings(context, { parentId: session.parentId, childId: child.id }, body),
  });

  app.route({
    ...unlinkChildRoute,
    handler: async ({ session, child }, reply) => {
      await runTransaction(context.database, (transaction) =>
        unlinkChildren(transaction, session.parentId, [child.id]),
      );
      reply.code(204);
    },
  });
}
