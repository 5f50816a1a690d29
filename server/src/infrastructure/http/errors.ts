import type { ErrorCode, ErrorResponse } from '@balam/contract/errors';
import { mapValues } from 'es-toolkit';
import { describeViolations, type Violation } from '../validation.ts';
import type { LocalizedText } from './language.ts';
import { formatRetryAdvice } from './retryAdvice.ts';

export interface ErrorDefinition {
  statusCode: number;
  code: ErrorCode;
  message: LocalizedText;
}

type ErrorDetails = Omit<ErrorResponse, 'code' | 'message'>;

/** A refusal whose message a parent reads. `cause` is logged and never sent. */
export class ApiError extends Error {
  readonly definition: ErrorDefinition;
  readonly details: ErrorDetails;

  constructor(
    definition: ErrorDefinition,
    { cause, ...details }: ErrorDetails & ErrorOptions = {},
  ) {
    super(definition.code, { cause });
    this.definition = definition;
    this.details = details;
  }
}

/** A malformed request. Its message is technical English. */
export class ValidationError extends Error {
  readonly statusCode: number;

  constructor(violations: Violation[], statusCode: 400 | 413 = 400) {
    super(describeViolations(violations));
    this.statusCode = statusCode;
  }
}

/** Creates an error whose message and `Retry-After` state the time from `now` until `retryAt`. */
export function createRetryError(
  definition: ErrorDefinition,
  retryAt: Date,
  now: Date,
  details?: ErrorDetails,
): ApiError {
  const retryAfterSeconds = Math.ceil((retryAt.getTime() - now.getTime()) / 1000);
  const message = mapValues(
    definition.message,
    (text, language) => `${text}. ${formatRetryAdvice(retryAfterSeconds, language)}`,
  );
  return new ApiError({ ...definition, message }, { ...details, retryAfterSeconds });
}

export const UNAUTHORIZED: ErrorDefinition = {
  statusCode: 401,
  code: 'UNAUTHORIZED',
  message: {
    ru: 'Нужно войти заново',
    tt: 'Яңадан керергә кирәк',
    en: 'The token is missing, expired or revoked',
  },
};

export const NOT_FOUND: ErrorDefinition = {
  statusCode: 404,
  code: 'NOT_FOUND',
  message: {
    ru: 'Эти данные не найдены или больше недоступны',
    tt: 'Бу мәгълүмат табылмады яки инде ябык',
    en: 'This was not found or is no longer available',
  },
};

export const RATE_LIMITED: ErrorDefinition = {
  statusCode: 429,
  code: 'RATE_LIMITED',
  message: {
    ru: 'Слишком много попыток',
    tt: 'Омтылышлар артык күп',
    en: 'Too many attempts',
  },
};

export const OPERATOR_UNAVAILABLE: ErrorDefinition = {
  statusCode: 503,
  code: 'OPERATOR_UNAVAILABLE',
  message: {
    ru: 'Оператор карты сейчас не отвечает. Попробуйте через несколько минут',
    tt: 'Карта операторы хәзер җавап бирми. Берничә минуттан кабатлагыз',
    en: 'The card operator is not responding. Try again in a few minutes',
  },
};
