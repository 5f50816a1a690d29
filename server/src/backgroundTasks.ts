import { listOutboxConsumers, JOBS } from './features.ts';
import type { ServerContext } from './infrastructure/context.ts';
import { scheduleJob, type BackgroundTask } from './infrastructure/jobs/scheduler.ts';
import { OutboxWorker } from './infrastructure/outbox/worker.ts';

export function startBackgroundTasks(context: ServerContext): BackgroundTask {
  const tasks = [
    ...JOBS.map((job) => scheduleJob(job, context)),
    ...listOutboxConsumers(context).map((consumer) => new OutboxWorker(consumer, context).start()),
  ];
  return {
    stop: async () => {
      await Promise.all(tasks.map((task) => task.stop()));
    },
  };
}
