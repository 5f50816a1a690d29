import { normalizePhone } from '@balam/contract/phone';

export const DEFAULT_COUNTRY_CODE = '+7';

/** Combines the two phone fields. A number pasted with its own `+` ignores `countryCode`. */
export function parseTypedPhone(countryCode: string, number: string): string | null {
  const prefix = `+${countryCode.replace(/\D/g, '')}`;
  const needsPrefix = !number.includes('+') && prefix !== DEFAULT_COUNTRY_CODE;
  return normalizePhone(needsPrefix ? prefix + number : number);
}
