import type { HttpApp } from '@balam/server/infrastructure/http/app';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

export const LOOPBACK_HOST = '127.0.0.1';

export function createSimulatorApp(): HttpApp {
  const app = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.register(formBody);
  return app;
}

/**
 * Lets the browser preview, a page on this machine, call `app`. The headers are set below Fastify
 * so that they also accompany a 401 from an earlier hook.
 */
export function allowPreviewOrigin(app: HttpApp): void {
  app.server.prependListener('request', ({ headers: { origin = '', ...headers } }, response) => {
    if (!/^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin)) return;
    response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader(
      'Access-Control-Allow-Headers',
      headers['access-control-request-headers'] ?? '',
    );
  });
  app.options('*', { config: { access: 'public' } }, (_request, reply) => reply.code(204).send());
}
