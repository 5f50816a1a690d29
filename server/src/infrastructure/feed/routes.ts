import { feedResultSchema } from '@balam/contract/feed';
import { MAX_FEED_BODY_BYTES, MAX_FEED_RECORD_COUNT } from '@balam/contract/limits';
import type { ServerContext } from '../context.ts';
import type { HttpApp } from '../http/app.ts';
import { isAbandoned } from '../http/deadline.ts';
import { ValidationError } from '../http/errors.ts';
import { ingestBatch } from './ingestion.ts';
import { createFeedQueues, getQueueName } from './queues.ts';
import type { FeedStream } from './stream.ts';

function listInputs(body: unknown): unknown[] {
  if (typeof body !== 'object' || body === null) {
    throw new ValidationError([
      { field: 'body', requirement: 'must be a record or an array of records', value: body },
    ]);
  }
  if (!Array.isArray(body)) return [body];

  if (body.length > MAX_FEED_RECORD_COUNT) {
    const requirement = `must have at most ${MAX_FEED_RECORD_COUNT} records`;
    throw new ValidationError([{ field: 'body', requirement, value: body.length }], 413);
  }
  return body;
}

export function registerFeedRoutes(
  app: HttpApp,
  context: ServerContext,
  streams: FeedStream[],
): void {
  const queues = createFeedQueues(context);

  for (const stream of streams) {
    app.route({
      method: 'POST',
      url: `/feed/${stream.name}`,
      config: { access: 'operator' },
      // No browser reads these responses.
      helmet: false,
      bodyLimit: MAX_FEED_BODY_BYTES,
      schema: { summary: `Ingest ${stream.name} records`, response: { 200: feedResultSchema } },
      onRequest: (request, reply, continueRequest) =>
        queues[getQueueName(stream, request)].admission.admitRequest(reply, continueRequest),
      handler: (request, reply) => {
        const { admission, commitSubmission } = queues[getQueueName(stream, request)];
        const result = ingestBatch(context, stream, listInputs(request.body), (records) =>
          commitSubmission(stream, { records, isAbandoned: () => isAbandoned(reply) }, reply),
        );
        return admission.holdSlot(reply, result);
      },
    });
  }
}
