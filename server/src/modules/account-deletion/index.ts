import { deleteAccountRoute } from '@balam/contract/profile';
import type { Feature } from '../../infrastructure/feature.ts';
import { accountDeletionJob, flagAccountForDeletion } from './deletion.ts';

export const accountDeletionFeature: Feature = {
  jobs: [accountDeletionJob],
  registerRoutes(app, context) {
    app.route({
      ...deleteAccountRoute,
      handler: async ({ session }, reply) => {
        await flagAccountForDeletion(context, session.parentId);
        reply.code(204);
      },
    });
  },
};
