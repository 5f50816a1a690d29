import type { ServerContext } from './context.ts';
import type { FeedStream } from './feed/stream.ts';
import type { HttpApp } from './http/app.ts';
import type { Job } from './jobs/scheduler.ts';
import type { OutboxConsumer } from './outbox/worker.ts';

/** What one directory of `modules/` adds to the server. */
export interface Feature {
  registerRoutes?: (app: HttpApp, context: ServerContext) => void;
  feedStreams?: FeedStream[];
  jobs?: Job[];
  createOutboxConsumers?: (context: ServerContext) => OutboxConsumer[];
}
