import type { FastifyBaseLogger } from 'fastify';

import type { ServerDependencies } from './infrastructure/context.ts';
import {
  readEnvironment,
  serverEnvironmentSchema,
  type ServerEnvironment,
} from './infrastructure/environment.ts';
import { createOperatorGateway } from './infrastructure/gateways/operatorGateway.ts';
import {
  readPushCredentials,
  type PushCredentials,
} from './infrastructure/gateways/pushCredentials.ts';
import { createKannelGateway } from './infrastructure/gateways/smsGateway.ts';

/** The validated environment, as plain data that can be sent to another thread. */
export interface Configuration extends ServerEnvironment {
  pushCredentials: PushCredentials;
}

export function readConfiguration(logger: FastifyBaseLogger): Configuration {
  return {
    pushCredentials: readPushCredentials(logger),
    ...readEnvironment(serverEnvironmentSchema),
  };
}

/** Creates the dependencies that are configured alike in every thread. */
export function createCommonDependencies(
  configuration: Configuration,
): Omit<ServerDependencies, 'database' | 'logger' | 'pushSenders'> {
  return {
    clock: { getNow: () => new Date() },
    smsGateway: createKannelGateway(configuration.SMS_GATEWAY_URL),
    operatorGateway: createOperatorGateway(
      configuration.OPERATOR_URL,
      configuration.OPERATOR_TOKEN,
    ),
    settings: {
      publicUrl: configuration.PUBLIC_URL,
      authCodeSecret: configuration.AUTH_CODE_SECRET,
      feedToken: configuration.FEED_TOKEN,
      previousFeedToken: configuration.PREVIOUS_FEED_TOKEN,
      trustProxy: configuration.TRUST_PROXY,
      minAppVersion: configuration.MIN_APP_VERSION,
    },
  };
}
