import { formatPhone, normalizePhone } from '@balam/contract/phone';

const DEFAULT_COUNTRY_CODE = '+7';

/** Combines the two phone fields. A number pasted with its own `+` ignores `countryCode`. */
export function parseTypedPhone(countryCode: string, number: string): string | null {
  const prefix = `+${countryCode.replace(/\D/g, '')}`;
  const needsPrefix = !number.includes('+') && prefix !== DEFAULT_COUNTRY_CODE;
  return normalizePhone(needsPrefix ? prefix + number : number);
}

/** Returns the values of the two phone fields for an E.164 `phone`, which can be empty. */
export function splitPhone(phone: string): { countryCode: string; number: string } {
  const [countryCode, ...digitGroups] = formatPhone(phone).split(' ');
  return { countryCode: countryCode || DEFAULT_COUNTRY_CODE, number: digitGroups.join(' ') };
}
