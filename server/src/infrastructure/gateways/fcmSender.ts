import { ANDROID_CHANNEL_ID } from '@balam/contract/notifications';
import { attempt } from 'es-toolkit';
import { Pool } from 'undici';
import { z } from 'zod';
import { runWithTimeout } from '../timeout.ts';
import { PUSH_TIMEOUT_MS, type Push, type PushResult, type PushSender } from './pushSender.ts';

interface FcmOptions {
  url: string;
  projectId: string;
  getAccessToken: () => Promise<string>;
  timeoutMs?: number;
}

const DEFAULT_RETRY_AFTER_SECONDS = 60;
const MAX_CONNECTION_COUNT = 250;

const errorDetailSchema = z.object({
  '@type': z.string(),
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).optional(),
});
const errorBodySchema = z.object({ error: z.object({ details: z.array(errorDetailSchema) }) });

/** expo-notifications reads this shape in the foreground, in the background and when killed. */
function buildMessage({ token, title, text, data, ttlSeconds }: Push): object {
  return {
    token,
    notification: { title, body: text },
    // The tag makes a push that is delivered twice replace itself on the phone.
    data: { body: JSON.stringify(data), tag: data.id },
    android: {
      priority: 'HIGH',
      ttl: `${ttlSeconds}s`,
      notification: { channelId: ANDROID_CHANNEL_ID, tag: data.id },
    },
  };
}

/** `INVALID_ARGUMENT` covers both a token and a payload; the fields of a `BadRequest` tell which. */
function isPayloadViolation(detail: z.infer<typeof errorDetailSchema>): boolean {
  const fields = detail.fieldViolations?.map(({ field }) => field) ?? [];
  const isAboutToken = fields.length > 0 && fields.every((field) => field === 'message.token');
  return detail['@type'].endsWith('.BadRequest') && !isAboutToken;
}

function classifyFailure(statusCode: number, body: string, retryAfterHeader: unknown): PushResult {
  const [, details] = attempt(() => errorBodySchema.parse(JSON.parse(body)).error.details);
  const errorCode = details?.find((detail) => detail['@type'].endsWith('.FcmError'))?.errorCode;
  const isPayloadInvalid = details?.some(isPayloadViolation);
  if (errorCode === 'UNREGISTERED' || (errorCode === 'INVALID_ARGUMENT' && !isPayloadInvalid)) {
    return { status: 'tokenInvalid' };
  }

  const reason = `${statusCode} ${errorCode ?? 'without an FCM error code'}`;
  if (statusCode === 429) {
    return {
      status: 'retry',
      reason,
      retryAfterSeconds: Number(retryAfterHeader) || DEFAULT_RETRY_AFTER_SECONDS,
    };
  }
  if (statusCode === 401 || statusCode === 403) return { status: 'unauthorized', reason };
  return { status: statusCode === 400 ? 'refused' : 'retry', reason };
}

export function createFcmSender({
  url,
  projectId,
  getAccessToken,
  timeoutMs = PUSH_TIMEOUT_MS,
}: FcmOptions): PushSender {
  const pool = new Pool(url, { connections: MAX_CONNECTION_COUNT });

  /** `signal` keeps a request that is still queued at the timeout from being sent after a newer push. */
  async function postMessage(push: Push, signal: AbortSignal): Promise<PushResult> {
    const { statusCode, headers, body } = await pool.request({
      signal,
      method: 'POST',
      path: `/v1/projects/${encodeURIComponent(projectId)}/messages:send`,
      headers: {
        authorization: `Bearer ${await getAccessToken()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ message: buildMessage(push) }),
    });
    const text = await body.text();
    // FCM acknowledges with the message's name; any other 200 came from a proxy.
    const isAcknowledged = statusCode === 200 && text.includes('"name"');
    return isAcknowledged
      ? { status: 'sent' }
      : classifyFailure(statusCode, text, headers['retry-after']);
  }

  return { sendPush: (push) => runWithTimeout(timeoutMs, (signal) => postMessage(push, signal)) };
}
