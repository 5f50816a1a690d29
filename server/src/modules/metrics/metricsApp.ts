import Fastify, { type FastifyInstance } from 'fastify';
import {
  AggregatorRegistry,
  register as processMetrics,
  Registry,
  type PrometheusContentType,
} from 'prom-client';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { MetricSamples } from '../../infrastructure/metrics.ts';
import { readDatabaseGauges } from './databaseGauges.ts';

/** Creates the app of `METRICS_PORT`. It has no authentication, so it is never part of the API. */
export function createMetricsApp(
  context: ServerContext,
  readBackgroundMetrics: () => Promise<MetricSamples>,
): FastifyInstance {
  return Fastify().get('/metrics', async (_request, reply) => {
    const threadMetrics = AggregatorRegistry.aggregate<PrometheusContentType>([
      await context.metrics.registry.getMetricsAsJSON(),
      await readBackgroundMetrics(),
    ]);
    const registry = Registry.merge([
      processMetrics,
      threadMetrics,
      await readDatabaseGauges(context),
    ]);
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
