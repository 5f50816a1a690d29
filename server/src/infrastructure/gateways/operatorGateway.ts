import type { CardCredentials } from '@balam/contract/children';
import {
  createdPaymentSchema,
  paymentStateSchema,
  verifiedCardSchema,
  type BanList,
  type BookingRequest,
  type CreatedPayment,
  type PaymentRequest,
  type PaymentState,
} from '@balam/contract/operator';
import { request } from 'undici';
import { ApiError, OPERATOR_UNAVAILABLE } from '../http/errors.ts';

type BookingAnswer = 'accepted' | 'refused' | 'conflict';

/**
 * Every method rejects with `OPERATOR_UNAVAILABLE` after a network error, a timeout, or an
 * unexpected status or body. Never call one inside a database transaction.
 */
export interface OperatorGateway {
  /** Resolves with the child's id, or null when the card number or birth date is wrong. */
  verifyCard: (credentials: CardCredentials) => Promise<string | null>;
  createPayment: (topUpId: string, payment: PaymentRequest) => Promise<CreatedPayment>;
  /** Resolves with null when the operator does not know the payment. */
  getPayment: (topUpId: string) => Promise<PaymentState | null>;
  sendBans: (childId: string, banList: BanList) => Promise<void>;
  sendBooking: (bookingId: string, booking: BookingRequest) => Promise<BookingAnswer>;
}

interface OperatorCall<Result> {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  body?: object;
  /** Parses the body of a 2xx response. */
  parseBody: (text: string) => Result;
  /** Results of the error statuses that are answers rather than failures. */
  resultsByStatus?: Record<number, Result>;
}

const DEFAULT_TIMEOUT_MS = 5000;

export function createOperatorGateway(
  baseUrl: string,
  token: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): OperatorGateway {
  async function callOperator<Result>(call: OperatorCall<Result>): Promise<Result> {
    try {
      const { statusCode, body } = await request(baseUrl.replace(/\/$/, '') + call.path, {
        method: call.method,
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Type': call.body && 'application/json',
        },
        body: JSON.stringify(call.body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await body.text();
      if (statusCode < 300) return call.parseBody(text);

      const result = call.resultsByStatus?.[statusCode];
      if (result === undefined) throw new Error(`Operator answered with status ${statusCode}`);
      return result;
    } catch (error) {
      // A SyntaxError quotes the response body, which can contain a card number.
      const cause =
        error instanceof SyntaxError ? new Error('Operator response is not JSON') : error;
      throw new ApiError(OPERATOR_UNAVAILABLE, { cause });
    }
  }

  return {
    verifyCard: (credentials) =>
      callOperator<string | null>({
        method: 'POST',
        path: '/cards/verify',
        body: credentials,
        parseBody: (text) => verifiedCardSchema.parse(JSON.parse(text)).childId,
        resultsByStatus: { 404: null },
      }),
    createPayment: (topUpId, payment) =>
      callOperator({
        method: 'PUT',
        path: `/payments/${encodeURIComponent(topUpId)}`,
        body: payment,
        parseBody: (text) => createdPaymentSchema.parse(JSON.parse(text)),
      }),
    getPayment: (topUpId) =>
      callOperator<PaymentState | null>({
        method: 'GET',
        path: `/payments/${encodeURIComponent(topUpId)}`,
        parseBody: (text) => parsePaymentState(text, topUpId),
        resultsByStatus: { 404: null },
      }),
    sendBans: (childId, banList) =>
      callOperator({
        method: 'PUT',
        path: `/children/${encodeURIComponent(childId)}/bans`,
        body: banList,
        parseBody: assertEmptyBody,
      }),
    sendBooking: (bookingId, booking) =>
      callOperator<BookingAnswer>({
        method: 'PUT',
        path: `/bookings/${encodeURIComponent(bookingId)}`,
        body: booking,
        parseBody: (text) => {
          assertEmptyBody(text);
          return 'accepted';
        },
        resultsByStatus: { 404: 'refused', 409: 'conflict', 422: 'refused' },
      }),
  };
}

function parsePaymentState(text: string, expectedTopUpId: string): PaymentState {
  const state = paymentStateSchema.parse(JSON.parse(text));
  if (state.topUpId !== expectedTopUpId) {
    throw new Error(`topUpId must be ${expectedTopUpId}, received ${state.topUpId}`);
  }
  return state;
}

/** An acknowledgement is 204; a 200 with a body is typically a proxy's error page. */
function assertEmptyBody(text: string): void {
  if (text !== '') {
    throw new Error(`Response body must be empty, received ${text.length} characters`);
  }
}
