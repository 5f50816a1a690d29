import type { PushData, PushPlatform } from '@balam/contract/notifications';

export interface Push {
  token: string;
  title: string;
  text: string;
  data: PushData;
  /** How long the platform can delay the push. An offline device gets only its last push. */
  ttlSeconds: number;
}

export type PushResult =
  | { status: 'sent' }
  | { status: 'retry'; reason: string; retryAfterSeconds?: number }
  | { status: 'refused'; reason: string }
  /** The platform refused the server's credentials, which can be corrected before the push expires. */
  | { status: 'unauthorized'; reason: string }
  /** The token can belong to the other APNs environment, so it is not deleted. */
  | { status: 'tokenUnrecognized' }
  | { status: 'tokenInvalid'; invalidSince?: Date };

export interface PushSender {
  /** Rejects after a network error or a timeout, which the caller retries. */
  sendPush: (push: Push) => Promise<PushResult>;
}

/** A platform without a sender is not configured. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

export const PUSH_TIMEOUT_MS = 10_000;
