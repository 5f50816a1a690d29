import { listStoriesRoute, markStorySeenRoute } from '@balam/contract/stories';
import type { ServerContext } from '../../infrastructure/context.ts';
import { insertMissingRows } from '../../infrastructure/database/bulkWrite.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import { isStoryPublished, listNewestStories } from './queries.ts';

export function registerStoryRoutes(app: HttpApp, { database, clock }: ServerContext): void {
  app.route({
    ...listStoriesRoute,
    handler: async ({ session }) => {
      const stories = await listNewestStories(database, session.parentId, clock.getNow());
      return { items: stories.sort((left, right) => Number(left.isSeen) - Number(right.isSeen)) };
    },
  });

  app.route({
    ...markStorySeenRoute,
    handler: async ({ session, params }, reply) => {
      if (!(await isStoryPublished(database, params.id, clock.getNow()))) {
        throw new ApiError(NOT_FOUND);
      }
      await insertMissingRows(database, 'storyViews', [
        { parentId: session.parentId, storyId: params.id },
      ]);
      reply.code(204);
    },
  });
}
