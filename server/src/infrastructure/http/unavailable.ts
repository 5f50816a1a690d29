import { ApiError, type ErrorDefinition } from './errors.ts';

const RETRY_AFTER_SECONDS = 2;

const DATABASE_UNAVAILABLE: ErrorDefinition = {
  statusCode: 503,
  code: 'DATABASE_UNAVAILABLE',
  message: {
    ru: 'Сервис временно недоступен',
    tt: 'Сервис вакытлыча эшләми',
    en: 'The service is temporarily unavailable',
  },
};

/** Creates the 503 of a request that can be retried unchanged. */
export function createUnavailableError(cause: unknown): ApiError {
  return new ApiError(DATABASE_UNAVAILABLE, { cause, retryAfterSeconds: RETRY_AFTER_SECONDS });
}
