import closeWithGrace from 'close-with-grace';
import { collectDefaultMetrics } from 'prom-client';
import { createCommonDependencies, readConfiguration } from './configuration.ts';
import { createServer } from './createServer.ts';
import { connectDatabase } from './infrastructure/database/connection.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createMetricsApp } from './modules/metrics/metricsApp.ts';
import { startBackgroundThread } from './startBackgroundThread.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Configures the server from the environment and runs it until SIGINT or SIGTERM. */
export async function runServer(backgroundEntryUrl: URL): Promise<void> {
  const logger = createLogger('info');
  const configuration = readConfiguration(logger);
  const { DATABASE_URL, HOST, PORT, METRICS_PORT } = configuration;
  const backgroundThread = startBackgroundThread(backgroundEntryUrl, configuration);
  const { app, context } = createServer({
    ...createCommonDependencies(configuration),
    database: connectDatabase(DATABASE_URL),
    logger,
    pushSenders: {},
  });
  context.events.on('feedBatchCommitted', backgroundThread.reportFeedCommit);

  await app.listen({ host: HOST, port: PORT });
  const metricsApp = createMetricsApp(context, backgroundThread.readMetrics);
  if (METRICS_PORT) {
    collectDefaultMetrics();
    await metricsApp.listen({ host: HOST, port: METRICS_PORT });
  }

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'fatal' : 'info']({ signal, err }, 'Shutting down');
    // A thread that has crashed rejects `stop`, and the requests in progress must still finish.
    await Promise.allSettled([app.close(), metricsApp.close(), backgroundThread.stop()]);
    await context.database.destroy();
  });
}
