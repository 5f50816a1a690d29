// Generates docs/openapi.json from the contract's schemas and the server's route table.
import { writeFileSync } from 'node:fs';
import { errorResponseSchema } from '@balam/contract/errors';
import { MAX_FEED_RECORD_COUNT } from '@balam/contract/limits';
import { registerRoutes } from '@balam/server/createServer';
import { FEED_STREAMS } from '@balam/server/features';
import type { ServerContext } from '@balam/server/infrastructure/context';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createSimulatorApp } from './httpApps.ts';

const SECURITY_BY_ACCESS: Record<string, Record<string, string[]>[]> = {
  public: [],
  operator: [{ feedToken: [] }],
  parent: [{ accessToken: [] }],
};

const app = createSimulatorApp();
app.setSerializerCompiler(serializerCompiler);
await app.register(swagger, {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Balam API', version: '1' },
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer' },
        feedToken: { type: 'http', scheme: 'bearer' },
      },
    },
  },
  transform: (input) => {
    // A feed route validates each record alone, so its body schema is not on the route.
    const recordSchema = FEED_STREAMS.find(
      ({ name }) => input.url === `/feed/${name}`,
    )?.recordSchema;
    const schema = {
      ...input.schema,
      body: recordSchema?.or(z.array(recordSchema).max(MAX_FEED_RECORD_COUNT)) ?? input.schema.body,
      security: SECURITY_BY_ACCESS[input.route.config?.access ?? 'parent'],
    };
    const result = jsonSchemaTransform({ ...input, schema });
    Object.assign(result.schema.response as object, { default: { $ref: 'Error#' } });
    return result;
  },
  refResolver: { buildLocalReference: () => 'Error' },
});
app.addSchema({ $id: 'Error', ...z.toJSONSchema(errorResponseSchema) });

// No handler runs here, so the routes need no dependencies.
registerRoutes(app, {} as ServerContext);
await app.ready();
writeFileSync('docs/openapi.json', `${JSON.stringify(app.swagger(), null, 2)}\n`);
