import { finished } from 'node:stream/promises';
import type { onRequestHookHandler } from 'fastify';
import pLimit from 'p-limit';
import { ApiError, RATE_LIMITED } from '../http/errors.ts';

const MAX_SMALL_BODY_BYTES = 16 * 1024;
// Together these leave parents a share of the connection pool and of the CPU.
const MAX_CONCURRENT_SMALL_REQUEST_COUNT = 16;
const MAX_CONCURRENT_LARGE_REQUEST_COUNT = 4;
export const MAX_CONCURRENT_BATCH_COUNT =
  MAX_CONCURRENT_SMALL_REQUEST_COUNT + MAX_CONCURRENT_LARGE_REQUEST_COUNT;
// A queued request must start well within the server's request timeout.
const MAX_WAITING_REQUESTS_PER_SLOT = 32;

const FEED_QUEUE_FULL = {
  ...RATE_LIMITED,
  message: { ...RATE_LIMITED.message, en: 'The feed queue is full; retry the request' },
};

/**
 * Creates a hook that queues feed requests before their bodies are read, which bounds memory.
 * Small requests have their own queue, so a bulk import does not delay live events.
 */
export function createAdmissionHook(): onRequestHookHandler {
  const limitSmallRequests = pLimit(MAX_CONCURRENT_SMALL_REQUEST_COUNT);
  const limitLargeRequests = pLimit(MAX_CONCURRENT_LARGE_REQUEST_COUNT);

  return (request, reply, continueRequest) => {
    const isSmall = Number(request.headers['content-length']) <= MAX_SMALL_BODY_BYTES;
    const limitRequests = isSmall ? limitSmallRequests : limitLargeRequests;
    if (limitRequests.pendingCount >= limitRequests.concurrency * MAX_WAITING_REQUESTS_PER_SLOT) {
      throw new ApiError(FEED_QUEUE_FULL, { retryAfterSeconds: 1 });
    }

    void limitRequests(async () => {
      continueRequest();
      // A client that disconnects ends the response with an error, and also frees its slot.
      await finished(reply.raw).catch(() => undefined);
    });
  };
}
