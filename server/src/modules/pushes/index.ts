import { pushPlatformSchema } from '@balam/contract/notifications';
import type { Feature } from '../../infrastructure/feature.ts';
import { createPushConsumer, expiredPushCleanupJob } from './delivery.ts';
import { instrumentSender } from './instrumentation.ts';
import { registerPushRoutes } from './routes.ts';

export const pushesFeature: Feature = {
  registerRoutes: registerPushRoutes,
  jobs: [expiredPushCleanupJob],
  createOutboxConsumers: (context) =>
    pushPlatformSchema.options.flatMap((platform) => {
      const sender = context.pushSenders[platform];
      return sender
        ? [createPushConsumer(platform, instrumentSender(context, platform, sender))]
        : [];
    }),
};
