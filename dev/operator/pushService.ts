import type { Push, PushSender } from '@balam/server/infrastructure/gateways/pushSender';
import type { HttpApp } from '@balam/server/infrastructure/http/app';
import { z } from 'zod';

const MAX_QUEUED_PUSH_COUNT = 20;

/** Stands in for APNs and FCM: queues pushes by device token until that device takes them. */
export function createPushService(app: HttpApp): PushSender {
  const pushesByToken = new Map<string, Push[]>();

  app.post('/pushes/take', { schema: { body: z.object({ token: z.string() }) } }, ({ body }) => {
    const pushes = pushesByToken.get(body.token) ?? [];
    pushesByToken.delete(body.token);
    return pushes.map(({ data, text }) => ({ ...data, text }));
  });

  return {
    sendPush(push) {
      const pushes = [...(pushesByToken.get(push.token) ?? []), push];
      pushesByToken.set(push.token, pushes.slice(-MAX_QUEUED_PUSH_COUNT));
      return Promise.resolve({ status: 'sent' });
    },
  };
}
