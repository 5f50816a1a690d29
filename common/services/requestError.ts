import type { ErrorCode, ErrorResponse } from '@balam/contract/errors';

export interface RequestError extends Omit<ErrorResponse, 'code'> {
  code: ErrorCode | 'UNREACHABLE';
  /** The HTTP status, or 0 when the API did not answer. */
  status: number;
  /** The epoch time at which `retryAfterSeconds` ends, on the phone's clock. */
  retryAt?: number;
  /** A write got no answer, so the server may have applied it. */
  isOutcomeUnknown?: boolean;
}

/** Narrows the `error` of a query or mutation, which can also be a thrown exception. */
export function getRequestError(error: unknown): RequestError | undefined {
  const isRequestError = typeof error === 'object' && error !== null && 'status' in error;
  return isRequestError ? (error as RequestError) : undefined;
}
