import { paymentReturnRoute } from '@balam/contract/topUps';

type PaymentNavigation = { action: 'load' | 'block' } | { action: 'openApp'; appUrl: string };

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

/** `Linking` cannot open `intent://…#Intent;scheme=bank;end`, but it can open `bank://…`. */
function unwrapIntentUrl(url: string): string {
  const [, address, scheme] = /^intent:\/\/(.*)#Intent;(?:.*;)?scheme=([^;]+);/i.exec(url) ?? [];
  return scheme ? `${scheme}://${address}` : url;
}

/** Allows every HTTPS host, because 3-D Secure visits the card issuer's pages and frames. */
export function decidePaymentNavigation(url: string, paymentUrl: string): PaymentNavigation {
  const isWebContent =
    /^(https:|about:(blank|srcdoc)$)/i.test(url) || getOrigin(url) === getOrigin(paymentUrl);
  if (isWebContent) return { action: 'load' };

  const appUrl = unwrapIntentUrl(url);
  const scheme = /^([a-z][a-z\d+.-]*):/i.exec(appUrl)?.[1]?.toLowerCase();
  return scheme && !BLOCKED_SCHEMES.includes(scheme)
    ? { action: 'openApp', appUrl }
    : { action: 'block' };
}

/** Looks only at the path, because a payment page can carry the return URL in its query. */
export function isReturnUrl(url: string): boolean {
  return url.replace(/[?#].*/, '').endsWith(paymentReturnRoute.url);
}
