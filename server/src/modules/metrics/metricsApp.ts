import Fastify, { type FastifyInstance } from 'fastify';
import { Registry } from 'prom-client';
import type { ServerContext } from '../../infrastructure/context.ts';
import { readDatabaseGauges } from './databaseGauges.ts';

/** Creates the app of `METRICS_PORT`. It has no authentication, so it is never part of the API. */
export function createMetricsApp(context: ServerContext): FastifyInstance {
  return Fastify().get('/metrics', async (_request, reply) => {
    const registry = Registry.merge([context.metrics.registry, await readDatabaseGauges(context)]);
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
