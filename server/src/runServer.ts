import closeWithGrace from 'close-with-grace';
import type { FastifyBaseLogger } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import { startBackgroundTasks } from './backgroundTasks.ts';
import { createServer } from './createServer.ts';
import { connectDatabase } from './infrastructure/database/connection.ts';
import { readEnvironment, serverEnvironmentSchema } from './infrastructure/environment.ts';
import { createOperatorGateway } from './infrastructure/gateways/operatorGateway.ts';
import type { PushSenders } from './infrastructure/gateways/pushSender.ts';
import { createKannelGateway } from './infrastructure/gateways/smsGateway.ts';
import { createMetricsApp } from './modules/metrics/metricsApp.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Configures the server from the environment and runs it until SIGINT or SIGTERM. */
export async function runServer(
  logger: FastifyBaseLogger,
  pushSenders: PushSenders,
): Promise<void> {
  const environment = readEnvironment(serverEnvironmentSchema);
  const database = connectDatabase(environment.DATABASE_URL);
  const { app, context } = createServer({
    database,
    logger,
    pushSenders,
    clock: { getNow: () => new Date() },
    smsGateway: createKannelGateway(environment.SMS_GATEWAY_URL),
    operatorGateway: createOperatorGateway(environment.OPERATOR_URL, environment.OPERATOR_TOKEN),
    settings: {
      publicUrl: environment.PUBLIC_URL,
      authCodeSecret: environment.AUTH_CODE_SECRET,
      feedToken: environment.FEED_TOKEN,
      previousFeedToken: environment.PREVIOUS_FEED_TOKEN,
      trustProxy: environment.TRUST_PROXY,
      minAppVersion: environment.MIN_APP_VERSION,
    },
  });

  await app.listen({ host: environment.HOST, port: environment.PORT });
  const metricsApp = createMetricsApp(context);
  if (environment.METRICS_PORT) {
    collectDefaultMetrics({ register: context.metrics.registry });
    await metricsApp.listen({ host: environment.HOST, port: environment.METRICS_PORT });
  }
  const backgroundTasks = startBackgroundTasks(context);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'fatal' : 'info']({ signal, err }, 'Shutting down');
    await Promise.all([app.close(), metricsApp.close(), backgroundTasks.stop()]);
    await database.destroy();
  });
}
