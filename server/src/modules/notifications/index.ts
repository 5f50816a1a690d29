import { pushPlatformSchema } from '@balam/contract/notifications';
import type { Feature } from '../../feature.ts';
import { createPushConsumer, expiredPushCleanupJob } from './pushDelivery.ts';
import { registerNotificationRoutes } from './routes.ts';

export const notificationsFeature: Feature = {
  registerRoutes: registerNotificationRoutes,
  jobs: [expiredPushCleanupJob],
  createOutboxConsumers: ({ pushSenders }) =>
    pushPlatformSchema.options.flatMap((platform) => {
      const sender = pushSenders[platform];
      return sender ? [createPushConsumer(platform, sender)] : [];
    }),
};
