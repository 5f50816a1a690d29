import { pushPlatformSchema } from '@balam/contract/notifications';
import type { Feature } from '../../infrastructure/feature.ts';
import { createPushConsumer, expiredPushCleanupJob } from './delivery.ts';
import { registerPushRoutes } from './routes.ts';

export const pushesFeature: Feature = {
  registerRoutes: registerPushRoutes,
  jobs: [expiredPushCleanupJob],
  createOutboxConsumers: ({ pushSenders }) =>
    pushPlatformSchema.options.flatMap((platform) => {
      const sender = pushSenders[platform];
      return sender ? [createPushConsumer(platform, sender)] : [];
    }),
};
