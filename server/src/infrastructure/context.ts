import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/connection.ts';
import type { OperatorGateway } from './gateways/operatorGateway.ts';
import type { PushSenders } from './gateways/pushSender.ts';
import type { SmsGateway } from './gateways/smsGateway.ts';
import { createMetrics, type Metrics } from './metrics.ts';

export interface Clock {
  getNow: () => Date;
}

interface ServerSettings {
  publicUrl: string;
  authCodeSecret: string;
  feedToken: string;
  /** Accepted beside `feedToken` while the operator changes to that one. */
  previousFeedToken?: string;
  trustProxy: string;
  minAppVersion?: string;
}

/** Everything that an entry point hands to `createServer`. */
export interface ServerDependencies {
  database: Database;
  clock: Clock;
  logger: FastifyBaseLogger;
  smsGateway: SmsGateway;
  operatorGateway: OperatorGateway;
  pushSenders: PushSenders;
  settings: ServerSettings;
}

/** What routes, feed streams and jobs of one thread share. */
export interface ServerContext extends ServerDependencies {
  events: EventEmitter<{ feedBatchCommitted: [] }>;
  metrics: Metrics;
}

export function createContext(dependencies: ServerDependencies): ServerContext {
  return { ...dependencies, events: new EventEmitter(), metrics: createMetrics() };
}
