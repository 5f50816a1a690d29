import type { SessionOptions } from 'node:http2';
import apn, {
  type Notification,
  type ProviderOptions,
  type ResponseFailure,
} from '@parse/node-apn';
import { getUnixTime } from 'date-fns';
import { runWithTimeout } from '../timeout.ts';
import { PUSH_TIMEOUT_MS, type Push, type PushResult, type PushSender } from './pushSender.ts';

interface ApnsOptions extends Pick<ProviderOptions, 'token' | 'ca'> {
  url: string;
  bundleId: string;
  timeoutMs?: number;
}

const MAX_CONSECUTIVE_TIMEOUT_COUNT = 3;

function buildNotification(
  { title, text, data, ttlSeconds }: Push,
  bundleId: string,
): Notification {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    expiry: getUnixTime(Date.now()) + ttlSeconds,
    // A push that is delivered twice replaces itself on the phone.
    collapseId: data.id,
    alert: { title, body: text },
    sound: 'default',
    // expo-notifications exposes only a top-level `body` object as the notification's data.
    payload: { body: data },
  });
}

function classifyFailure({ status = 0, response, error }: ResponseFailure): PushResult {
  if (status === 410) {
    return {
      status: 'tokenInvalid',
      invalidSince: response?.timestamp ? new Date(Number(response.timestamp)) : undefined,
    };
  }
  if (response?.reason === 'BadDeviceToken') return { status: 'tokenUnrecognized' };

  // node-apn omits `response` for network errors, and for ExpiredProviderToken after re-signing.
  const isTemporary =
    !response ||
    response.reason === 'IdleTimeout' ||
    status < 400 ||
    status === 429 ||
    status >= 500;
  const reason = `${status} ${response?.reason ?? error?.message}`;
  if (isTemporary) return { status: 'retry', reason };
  return { status: status === 403 ? 'unauthorized' : 'refused', reason };
}

export function createApnsSender({
  url,
  bundleId,
  timeoutMs = PUSH_TIMEOUT_MS,
  ...credentials
}: ApnsOptions): PushSender {
  const address = new URL(url).hostname;
  const port = Number(new URL(url).port || 443);
  const providerOptions: ProviderOptions & Pick<SessionOptions, 'peerMaxConcurrentStreams'> = {
    ...credentials,
    address,
    port,
    manageChannelsAddress: address,
    manageChannelsPort: port,
    // APNs allows one stream until a request has authenticated; Node would assume 100.
    peerMaxConcurrentStreams: 1,
    // Without this, node-apn retries a 429 or 500 at once.
    connectionRetryLimit: 0,
    // It does not cover connecting, so it only releases streams that our own timeout has abandoned.
    requestTimeout: timeoutMs * 2,
  };
  let connection = { provider: new apn.Provider(providerOptions), timeoutCount: 0 };

  return {
    async sendPush(push) {
      const usedConnection = connection;
      try {
        const {
          failed: [failure],
        } = await runWithTimeout(timeoutMs, () =>
          usedConnection.provider.send(
            buildNotification(push, bundleId),
            encodeURIComponent(push.token),
          ),
        );
        usedConnection.timeoutCount = 0;
        return failure ? classifyFailure(failure) : { status: 'sent' };
      } catch (error) {
        // node-apn never replaces a hung HTTP/2 session.
        usedConnection.timeoutCount++;
        if (
          usedConnection === connection &&
          usedConnection.timeoutCount >= MAX_CONSECUTIVE_TIMEOUT_COUNT
        ) {
          connection = { provider: new apn.Provider(providerOptions), timeoutCount: 0 };
          void usedConnection.provider.shutdown();
        }
        throw error;
      }
    },
  };
}
