import { startBackgroundTasks } from '@balam/server/backgroundTasks';
import { createServer } from '@balam/server/createServer';
import type { Clock, ServerContext } from '@balam/server/infrastructure/context';
import type { Database } from '@balam/server/infrastructure/database/connection';
import { createOperatorGateway } from '@balam/server/infrastructure/gateways/operatorGateway';
import { createKannelGateway } from '@balam/server/infrastructure/gateways/smsGateway';
import { createLogger } from '@balam/server/infrastructure/logger';
import { allowPreviewOrigin, createSimulatorApp, LOOPBACK_HOST } from './httpApps.ts';
import { registerControlRoutes } from './operator/controlRoutes.ts';
import { createFeedClient } from './operator/feedClient.ts';
import { registerImageRoute } from './operator/imageRoute.ts';
import { registerOperatorApi } from './operator/operatorApi.ts';
import { registerPaymentPage } from './operator/payments.ts';
import { createPushService } from './operator/pushService.ts';
import { restoreSimulatorState } from './operator/restoreState.ts';
import { createSimulator, type Simulator, type SmsMessage } from './operator/simulator.ts';
import { registerSmsRoute, SEND_SMS_PATH } from './operator/smsRoute.ts';

interface StackOptions {
  database: Database;
  clock: Clock;
  ports: { api: number; simulator: number; phoneServices: number };
  /** This machine's address as a phone reaches it. */
  publicHost: string;
  onSms?: (message: SmsMessage) => void;
}

export interface Stack {
  urls: Record<keyof StackOptions['ports'], string>;
  simulator: Simulator;
  context: ServerContext;
  stop: () => Promise<void>;
}

/** Starts the real API and its background tasks, connected over HTTP to the operator simulator. */
export async function startStack({
  database,
  clock,
  ports,
  publicHost,
  onSms,
}: StackOptions): Promise<Stack> {
  const feedToken = crypto.randomUUID();
  const operatorToken = crypto.randomUUID();
  const urls = {
    api: `http://${publicHost}:${ports.api}`,
    simulator: `http://${LOOPBACK_HOST}:${ports.simulator}`,
    phoneServices: `http://${publicHost}:${ports.phoneServices}`,
  };

  const simulator = createSimulator({
    clock,
    publicUrl: urls.phoneServices,
    postFeed: createFeedClient(`http://${LOOPBACK_HOST}:${ports.api}`, feedToken),
  });
  await restoreSimulatorState(simulator, database);

  const phoneServicesApp = createSimulatorApp();
  const pushSender = createPushService(phoneServicesApp);
  registerPaymentPage(phoneServicesApp, simulator);
  registerImageRoute(phoneServicesApp);
  allowPreviewOrigin(phoneServicesApp);

  const { app: apiApp, context } = createServer({
    database,
    clock,
    logger: createLogger('warn'),
    smsGateway: createKannelGateway(urls.simulator + SEND_SMS_PATH),
    operatorGateway: createOperatorGateway(`${urls.simulator}/api`, operatorToken),
    pushSenders: { ios: pushSender, android: pushSender },
    settings: {
      publicUrl: urls.api,
      authCodeSecret: crypto.randomUUID(),
      feedToken,
      trustProxy: 'loopback',
    },
  });
  allowPreviewOrigin(apiApp);

  const simulatorApp = createSimulatorApp();
  simulatorApp.register((scope) => registerOperatorApi(scope, simulator, operatorToken), {
    prefix: '/api',
  });
  registerSmsRoute(simulatorApp, simulator, onSms);
  registerControlRoutes(simulatorApp, simulator, context);

  const publicInterface = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  await simulatorApp.listen({ host: LOOPBACK_HOST, port: ports.simulator });
  await phoneServicesApp.listen({ host: publicInterface, port: ports.phoneServices });
  await apiApp.listen({ host: publicInterface, port: ports.api });
  const backgroundTasks = startBackgroundTasks(context);

  async function stopStack(): Promise<void> {
    await backgroundTasks.stop();
    await Promise.all([apiApp, simulatorApp, phoneServicesApp].map((app) => app.close()));
  }

  return { urls, simulator, context, stop: stopStack };
}
