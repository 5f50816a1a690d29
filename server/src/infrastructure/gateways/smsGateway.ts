import { request } from 'undici';

export interface SmsGateway {
  /** Rejects unless the gateway accepted or queued the message. */
  sendSms: (phone: string, text: string) => Promise<void>;
}

const DEFAULT_TIMEOUT_MS = 5000;
const UCS2_CODING = '2';
const ACCEPTED_OR_QUEUED_PATTERN = /^[03]:/;

/** `sendSmsUrl` is Kannel's `sendsms` URL. It holds a password, so no error may quote it. */
export function createKannelGateway(
  sendSmsUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsGateway {
  return {
    async sendSms(phone, text) {
      const url = new URL(sendSmsUrl);
      url.searchParams.set('to', phone);
      url.searchParams.set('text', text);
      url.searchParams.set('coding', UCS2_CODING);
      url.searchParams.set('charset', 'UTF-8');

      const { statusCode, body } = await request(url, { signal: AbortSignal.timeout(timeoutMs) });
      const isAccepted = ACCEPTED_OR_QUEUED_PATTERN.test(await body.text());
      if (statusCode >= 300 || !isAccepted) {
        throw new Error(`Kannel did not accept the message, status ${statusCode}`);
      }
    },
  };
}
