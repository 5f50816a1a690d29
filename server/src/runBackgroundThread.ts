import { workerData, type MessagePort } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import { startBackgroundTasks } from './backgroundTasks.ts';
import { createCommonDependencies, type Configuration } from './configuration.ts';
import { createContext } from './infrastructure/context.ts';
import { BACKGROUND_POOL_SIZE, connectDatabase } from './infrastructure/database/connection.ts';
import type { PushCredentials } from './infrastructure/gateways/pushCredentials.ts';
import type { PushSenders } from './infrastructure/gateways/pushSender.ts';
import type { BackgroundTask } from './infrastructure/jobs/scheduler.ts';
import { createLogger } from './infrastructure/logger.ts';
import type { MetricSamples } from './infrastructure/metrics.ts';

export interface BackgroundThreadData {
  configuration: Configuration;
  port: MessagePort;
}

/** The functions that the API's thread calls through `port`. */
export interface BackgroundThread extends BackgroundTask {
  reportFeedCommit: () => void;
  readMetrics: () => Promise<MetricSamples>;
}

/** Runs the jobs and the outbox workers in the thread that `startBackgroundThread` has started. */
export function runBackgroundThread(
  createPushSenders: (credentials: PushCredentials) => PushSenders,
): void {
  const { configuration, port } = workerData as BackgroundThreadData;
  const context = createContext({
    ...createCommonDependencies(configuration),
    database: connectDatabase(configuration.DATABASE_URL, { poolSize: BACKGROUND_POOL_SIZE }),
    logger: createLogger('info'),
    pushSenders: createPushSenders(configuration.pushCredentials),
  });
  const backgroundTasks = startBackgroundTasks(context);

  const functions: BackgroundThread = {
    reportFeedCommit: () => context.events.emit('feedBatchCommitted'),
    readMetrics: () => context.metrics.registry.getMetricsAsJSON(),
    async stop() {
      await backgroundTasks.stop();
      await context.database.destroy();
    },
  };
  createBirpc(functions, {
    post: (message) => port.postMessage(message),
    on: (listener) => port.on('message', listener),
  });
}
