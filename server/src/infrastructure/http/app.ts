import helmet from '@fastify/helmet';
import buildSerializer, { type Schema } from 'fast-json-stringify';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Metrics } from '../metrics.ts';
import { validateInput } from '../validation.ts';
import { registerDeadline } from './deadline.ts';
import { handleError } from './errorHandler.ts';
import { ApiError, NOT_FOUND, ValidationError } from './errors.ts';
import { registerJsonParser } from './jsonBody.ts';

export type HttpApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_PARENT_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
// Far above any valid identifier, so that an overlong one fails validation instead of routing.
const MAX_PARAMETER_LENGTH = 16 * 1024;

class RouteLogController extends LogController {
  /** Fastify's own message has the URL, which can contain personal data. */
  override replyAlreadySent(_error: Error, { log, routeOptions }: FastifyRequest): void {
    log.warn({ route: routeOptions.url }, 'Request finished after its deadline');
  }
}

/** Creates a Fastify instance with validation, deadlines, error handling and logging, but no routes. */
export function createHttpApp(
  logger: FastifyBaseLogger,
  metrics: Metrics,
  trustProxy: string,
): HttpApp {
  const app = Fastify({
    loggerInstance: logger,
    logController: new RouteLogController({ disableRequestLogging: true }),
    exposeHeadRoutes: false,
    return503OnClosing: false,
    trustProxy,
    bodyLimit: MAX_PARENT_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.register(helmet);
  registerDeadline(app);
  registerJsonParser(app);
  // The serializer writes only the fields that the contract names.
  app.setSerializerCompiler<z.ZodType>(({ schema }) =>
    buildSerializer(
      z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' }) as Schema,
    ),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'request' }) => (input) => {
    const result = validateInput(schema, input, httpPart);
    return result.isValid
      ? { value: result.value }
      : { error: new ValidationError(result.violations) };
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(NOT_FOUND);
  });

  app.addHook('onSend', (_request, reply, _payload, continueReply) => {
    // Keeps a child's data out of the phone's HTTP cache, which sign-out does not clear.
    reply.header('Cache-Control', 'no-store');
    // A connection that stayed open after its last response would delay the shutdown.
    if (!app.server.listening) reply.header('Connection', 'close');
    continueReply();
  });

  // Records the route pattern, because a URL can contain personal data.
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, finishHook) => {
    const { method } = request;
    const { url: route, config } = request.routeOptions;
    metrics.requestDuration.observe(
      { method, route: route ?? 'unmatched', status: statusCode },
      elapsedTime / 1000,
    );
    // The feed can make 1,000 successful requests a second, which the metrics count.
    const level = config.access === 'operator' && statusCode === 200 ? 'debug' : 'info';
    request.log[level](
      { method, route, statusCode, durationMs: Math.round(elapsedTime) },
      'Request completed',
    );
    finishHook();
  });
  return app;
}
