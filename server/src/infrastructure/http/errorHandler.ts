import type { ErrorResponse } from '@balam/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../database/errors.ts';
import { ApiError } from './errors.ts';
import { getRequestLanguage } from './language.ts';
import { createUnavailableError } from './unavailable.ts';

function buildErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
): ErrorResponse & { statusCode: number } {
  if (error instanceof DatabaseUnavailableError) {
    return buildErrorResponse(createUnavailableError(error), request);
  }
  if (error instanceof ApiError) {
    const { statusCode, code, message } = error.definition;
    return { statusCode, code, message: message[getRequestLanguage(request)], ...error.details };
  }

  const { statusCode = 500 } = error;
  if (statusCode >= 500) {
    return { statusCode: 500, code: 'INTERNAL_ERROR', message: 'Internal server error' };
  }
  return {
    statusCode: statusCode === 413 ? 413 : 400,
    code: statusCode === 413 ? 'PAYLOAD_TOO_LARGE' : 'VALIDATION_FAILED',
    message:
      error.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
        ? `body must have at most ${request.routeOptions.bodyLimit} bytes`
        : error.message,
  };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, ...body } = buildErrorResponse(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (body.retryAfterSeconds !== undefined) reply.header('Retry-After', body.retryAfterSeconds);
  reply.code(statusCode).send(body);
}
