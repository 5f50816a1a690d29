import type { ServerContext } from '../context.ts';
import { JOBS } from '../modules/index.ts';
import { scheduleJob, type BackgroundTask } from './scheduler.ts';

export function startBackgroundTasks(context: ServerContext): BackgroundTask {
  const tasks = JOBS.map((job) => scheduleJob(job, context));
  return {
    stop: async () => {
      await Promise.all(tasks.map((task) => task.stop()));
    },
  };
}
