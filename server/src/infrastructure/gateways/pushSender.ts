import type { PushData, PushPlatform } from '@balam/contract/notifications';

export interface Push {
  token: string;
  title: string;
  text: string;
  data: PushData;
  /** How long the platform keeps the push for a device that is offline. */
  ttlSeconds: number;
}

export type PushResult =
  | { status: 'sent' }
  | { status: 'retry'; reason: string; retryAfterSeconds?: number }
  | { status: 'refused'; reason: string }
  /** The platform refused the server's credentials, which can be corrected before the push expires. */
  | { status: 'unauthorized'; reason: string }
  | { status: 'tokenInvalid'; invalidSince?: Date };

export interface PushSender {
  /** Rejects after a network error or a timeout, which the caller retries. */
  sendPush: (push: Push) => Promise<PushResult>;
}

/** A platform without a sender is not configured. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

export const PUSH_TIMEOUT_MS = 10_000;
