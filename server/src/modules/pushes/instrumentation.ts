import type { PushPlatform } from '@balam/contract/notifications';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { PushSender } from '../../infrastructure/gateways/pushSender.ts';

/** Returns a sender that records the result and the event-to-push time of each push. */
export function instrumentSender(
  { metrics, clock }: ServerContext,
  platform: PushPlatform,
  sender: PushSender,
): PushSender {
  return {
    async sendPush(push) {
      try {
        const result = await sender.sendPush(push);
        metrics.pushResults.inc({ platform, result: result.status });
        if (result.status === 'sent') {
          const { type, occurredAt } = push.data;
          // A turnstile's clock can be ahead of the server's.
          const delayMs = Math.max(0, clock.getNow().getTime() - Date.parse(occurredAt));
          metrics.eventToPush.observe({ platform, type }, delayMs / 1000);
        }
        return result;
      } catch (error) {
        metrics.pushResults.inc({ platform, result: 'unreachable' });
        throw error;
      }
    },
  };
}
