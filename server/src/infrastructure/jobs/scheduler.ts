import { Cron } from 'croner';
import type { ServerContext } from '../context.ts';

/** Every instance runs every job, so `run` must be idempotent and safe to run concurrently. */
export interface Job {
  name: string;
  /** Six fields, starting with seconds, in UTC. */
  cronPattern: string;
  run: (context: ServerContext) => Promise<void>;
}

export const DAILY = '0 0 0 * * *';

export interface BackgroundTask {
  /** Resolves when the work in progress has finished. */
  stop: () => Promise<void>;
}

/** Runs `job` on its schedule, and once immediately to catch up after downtime. */
export function scheduleJob(job: Job, context: ServerContext): BackgroundTask {
  const failureCounter = context.metrics.jobFailures.labels(job.name);
  failureCounter.inc(0);
  let currentRun = Promise.resolve();
  const cron = new Cron(job.cronPattern, { protect: true, timezone: 'UTC' }, () => {
    currentRun = job.run(context).catch((error: unknown) => {
      failureCounter.inc();
      context.logger.error({ err: error, job: job.name }, 'Job failed');
    });
    return currentRun;
  });
  void cron.trigger();

  return {
    stop: async () => {
      cron.stop();
      await currentRun;
    },
  };
}
