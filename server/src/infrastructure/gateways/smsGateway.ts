import { request } from 'undici';

export interface SmsGateway {
  /**
   * Rejects unless the gateway accepted or queued the message. It discards one that it has not
   * delivered within `validityMinutes`.
   */
  sendSms: (phone: string, text: string, validityMinutes: number) => Promise<void>;
}

const DEFAULT_TIMEOUT_MS = 5000;
const UCS2_CODING = '2';
const ACCEPTED_OR_QUEUED_PATTERN = /^[03]:/;

/** Whether `sendSms` stopped waiting for the gateway, which can still deliver the message. */
export function isSmsTimeout(error: unknown): boolean {
  return error instanceof Error && error.name === 'TimeoutError';
}

/** `sendSmsUrl` is Kannel's `sendsms` URL. It holds a password, so no error may quote it. */
export function createKannelGateway(
  sendSmsUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsGateway {
  return {
    async sendSms(phone, text, validityMinutes) {
      const url = new URL(sendSmsUrl);
      url.searchParams.set('to', phone);
      url.searchParams.set('text', text);
      url.searchParams.set('coding', UCS2_CODING);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('validity', String(validityMinutes));

      const { statusCode, body } = await request(url, { signal: AbortSignal.timeout(timeoutMs) });
      const isAccepted = ACCEPTED_OR_QUEUED_PATTERN.test(await body.text());
      if (statusCode >= 300 || !isAccepted) {
        throw new Error(`Kannel did not accept the message, status ${statusCode}`);
      }
    },
  };
}
