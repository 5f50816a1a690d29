import { finished } from 'node:stream/promises';
import type { onRequestHookHandler } from 'fastify';
import pLimit from 'p-limit';
import { ApiError, RATE_LIMITED } from '../http/errors.ts';
import type { FeedStream } from './stream.ts';

const MAX_SMALL_BODY_BYTES = 16 * 1024;
// Together these leave parents a share of the connection pool and of the CPU.
const MAX_CONCURRENT_SMALL_REQUEST_COUNT = 16;
const MAX_CONCURRENT_LARGE_REQUEST_COUNT = 4;
const MAX_CONCURRENT_SLOW_REQUEST_COUNT = 1;
export const MAX_CONCURRENT_BATCH_COUNT =
  MAX_CONCURRENT_SLOW_REQUEST_COUNT +
  MAX_CONCURRENT_SMALL_REQUEST_COUNT +
  MAX_CONCURRENT_LARGE_REQUEST_COUNT;
// A queued request must start well within the server's request timeout.
const MAX_WAITING_REQUEST_COUNTS = { small: 512, large: 128, slow: 256 };

const FEED_QUEUE_FULL = {
  ...RATE_LIMITED,
  message: { ...RATE_LIMITED.message, en: 'The feed queue is full; retry the request' },
};

/**
 * Creates each stream's hook, which queues feed requests before their bodies are read, which bounds memory.
 * Small requests have their own queue, so a bulk import does not delay live events.
 */
export function createAdmissionHooks(): (stream: FeedStream) => onRequestHookHandler {
  const queues = {
    small: pLimit(MAX_CONCURRENT_SMALL_REQUEST_COUNT),
    large: pLimit(MAX_CONCURRENT_LARGE_REQUEST_COUNT),
    slow: pLimit(MAX_CONCURRENT_SLOW_REQUEST_COUNT),
  };

  return (stream) => (request, reply, continueRequest) => {
    const size =
      Number(request.headers['content-length']) <= MAX_SMALL_BODY_BYTES ? 'small' : 'large';
    const queueName = stream.isSlow ? 'slow' : size;
    const limitRequests = queues[queueName];
    if (limitRequests.pendingCount >= MAX_WAITING_REQUEST_COUNTS[queueName]) {
      throw new ApiError(FEED_QUEUE_FULL, { retryAfterSeconds: 1 });
    }

    void limitRequests(async () => {
      continueRequest();
      // A client that disconnects ends the response with an error, and also frees its slot.
      await finished(reply.raw).catch(() => undefined);
    });
  };
}
