import { feedResultSchema } from '@balam/contract/feed';
import { MAX_FEED_BODY_BYTES, MAX_FEED_RECORD_COUNT } from '@balam/contract/limits';
import pLimit from 'p-limit';
import type { ServerContext } from '../context.ts';
import type { HttpApp } from '../http/app.ts';
import { ValidationError } from '../http/errors.ts';
import { createAdmissionHooks, MAX_CONCURRENT_BATCH_COUNT } from './admission.ts';
import { ingestBatch } from './ingestion.ts';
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
  const getAdmissionHook = createAdmissionHooks();
  // A batch continues after its client disconnects and frees the admission slot.
  const limitBatches = pLimit(MAX_CONCURRENT_BATCH_COUNT);

  for (const stream of streams) {
    app.route({
      method: 'POST',
      url: `/feed/${stream.name}`,
      config: { access: 'operator' },
      bodyLimit: MAX_FEED_BODY_BYTES,
      schema: { summary: `Ingest ${stream.name} records`, response: { 200: feedResultSchema } },
      onRequest: getAdmissionHook(stream),
      handler: ({ body }) => limitBatches(ingestBatch, context, stream, listInputs(body)),
    });
  }
}
