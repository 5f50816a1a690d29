import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Quota } from '../../infrastructure/quotas/quotas.ts';

const DOMESTIC_PHONE_PREFIX = '+7';

const PHONE_LIMIT = { limit: 30, windowMs: millisecondsInDay };
// Below PHONE_LIMIT, so that a stranger on one network cannot use up a parent's codes.
const PHONE_AND_NETWORK_LIMIT = { limit: 10, windowMs: millisecondsInDay };
const NETWORK_LIMIT = { limit: 30, windowMs: millisecondsInMinute };
// Bounds the cost of SMS pumping to expensive destinations.
const INTERNATIONAL_LIMIT = { limit: 100, windowMs: millisecondsInHour };

/** The quotas that count only an SMS that was sent. */
export function listSmsQuotas(phone: string, clientNetwork: string): Quota[] {
  const phoneQuotas = [
    { key: `code-phone:${phone}`, ...PHONE_LIMIT },
    { key: `code-phone-network:${phone}:${clientNetwork}`, ...PHONE_AND_NETWORK_LIMIT },
  ];
  return phone.startsWith(DOMESTIC_PHONE_PREFIX)
    ? phoneQuotas
    : [...phoneQuotas, { key: 'code-international', ...INTERNATIONAL_LIMIT }];
}

/** The quota that also counts an SMS that the gateway refused. */
export function buildNetworkQuota(clientNetwork: string): Quota {
  return { key: `code-address:${clientNetwork}`, ...NETWORK_LIMIT };
}
