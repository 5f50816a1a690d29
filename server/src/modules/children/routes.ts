import {
  linkChildRoute,
  listChildrenRoute,
  updateChildSettingsRoute,
} from '@balam/contract/children';
import type { ServerContext } from '../../context.ts';
import type { HttpApp } from '../../http/app.ts';
import { listChildren } from './children.ts';
import { linkChild } from './linking.ts';
import { updateChildSettings } from './settings.ts';

export function registerChildRoutes(app: HttpApp, context: ServerContext): void {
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
}
