import type { ServerContext } from '../context.ts';
import { listOutboxConsumers, JOBS } from '../modules/index.ts';
import { OutboxWorker } from '../outbox/worker.ts';
import { scheduleJob, type BackgroundTask } from './scheduler.ts';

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
