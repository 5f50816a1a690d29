import { paymentReturnRoute } from '@balam/contract/topUps';

type PaymentNavigation =
  | { action: 'load' | 'block' }
  /** The addresses to try, in order. An intent can have none that `Linking` can open. */
  | { action: 'openApp'; appUrls: string[] };

export interface LoadRequest {
  url: string;
  /** Only iOS reports it. */
  isTopFrame?: boolean;
}

/** Schemes that would run code, read local data or send card details without TLS. */
const BLOCKED_SCHEMES = [
  'http',
  'javascript',
  'file',
  'content',
  'data',
  'blob',
  'about',
  'intent',
];

function getOrigin(url: string): string | undefined {
  return /^https?:\/\/[^/?#]+/i.exec(url)?.[0];
}

function getScheme(url: string): string | undefined {
  return /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1]?.toLowerCase();
}

function isAppUrl(url: string): boolean {
  const scheme = getScheme(url);
  return scheme !== undefined && !BLOCKED_SCHEMES.includes(scheme);
}

/**
 * `Linking` cannot open `intent://…#Intent;scheme=bank;end`, but it can open `bank://…` and the
 * intent's fallback page.
 */
function listIntentUrls(url: string): string[] {
  const [, address = '', fields = ''] = /^intent:(.*)#Intent;(.*)/i.exec(url) ?? [];
  const parameters = new URLSearchParams(fields.replaceAll(';', '&'));
  const scheme = parameters.get('scheme') ?? '';
  return [`${scheme}:${address}`, parameters.get('S.browser_fallback_url') ?? ''].filter(isAppUrl);
}

/** Allows every HTTPS host, because 3-D Secure visits the card issuer's pages and frames. */
export function decidePaymentNavigation(
  { url, isTopFrame }: LoadRequest,
  paymentUrl: string,
): PaymentNavigation {
  const scheme = getScheme(url);
  const isWebContent =
    scheme === 'https' ||
    (scheme === 'blob' && !isTopFrame) ||
    /^about:(blank|srcdoc)([?#]|$)/i.test(url) ||
    getOrigin(url) === getOrigin(paymentUrl);
  if (isWebContent) return { action: 'load' };

  if (scheme === 'intent') return { action: 'openApp', appUrls: listIntentUrls(url) };
  return isAppUrl(url) ? { action: 'openApp', appUrls: [url] } : { action: 'block' };
}

/** Looks only at the path, because a payment page can carry the return URL in its query. */
export function isReturnUrl(url: string): boolean {
  return url.replace(/[?#].*/, '').endsWith(paymentReturnRoute.url);
}
