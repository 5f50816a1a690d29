import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, type ErrorDefinition } from './errors.ts';
import { createUnavailableError } from './unavailable.ts';

/** Below the 10 s after which the app's request times out. */
export const RESPONSE_TIMEOUT_MS = 9000;

const UPLOAD_TIMED_OUT: ErrorDefinition = {
  statusCode: 408,
  code: 'VALIDATION_FAILED',
  message: {
    ru: 'Запрос передавался слишком долго. Попробуйте ещё раз',
    tt: 'Сорау артык озак җибәрелде. Тагын бер кат кабатлагыз',
    en: 'The request body did not arrive in time. Try again',
  },
};

declare module 'fastify' {
  interface FastifyReply {
    deadlineTimer: NodeJS.Timeout;
  }
}

/** Whether the client has disconnected or was answered at the deadline, and so awaits no result. */
export function isAbandoned(reply: FastifyReply): boolean {
  return reply.sent || reply.raw.destroyed;
}

export function createAbandonedError(): ApiError {
  return createUnavailableError(new Error('The request was abandoned before its work started'));
}

/** Gives a request that is making progress another `RESPONSE_TIMEOUT_MS`. */
export function restartDeadline(reply: FastifyReply): void {
  reply.deadlineTimer.refresh();
}

function sendTimeout({ raw }: FastifyRequest, reply: FastifyReply): void {
  if (reply.sent) return;

  if (raw.readableFlowing && !raw.readableEnded) {
    reply.header('Connection', 'close').send(new ApiError(UPLOAD_TIMED_OUT));
  } else {
    reply.send(createUnavailableError(new Error(`No response within ${RESPONSE_TIMEOUT_MS} ms`)));
  }
}

/** Answers every request by its deadline, and starts no handler for an abandoned one. */
export function registerDeadline(app: FastifyInstance): void {
  app.decorateReply('deadlineTimer');

  // Fastify's `handlerTimeout` ends at the request's `close` event, which is when its body has been read.
  app.addHook('onRequest', (request, reply, continueRequest) => {
    reply.deadlineTimer = setTimeout(sendTimeout, RESPONSE_TIMEOUT_MS, request, reply);
    reply.raw.on('close', () => clearTimeout(reply.deadlineTimer));
    continueRequest();
  });

  app.addHook('preHandler', (_request, reply, continueRequest) => {
    if (isAbandoned(reply)) reply.hijack();
    continueRequest();
  });
}
