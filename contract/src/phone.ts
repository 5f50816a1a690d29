import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { VISIBLE_DIGIT_COUNT } from './limits.ts';

/** Returns the E.164 form of a mobile number, or null. A number without `+` is read as Russian. */
export function normalizePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'RU');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Whether an E.164 number has the calling code of a satellite or other global service. */
export function isNonGeographicPhone(phone: string): boolean {
  return parsePhoneNumberFromString(phone)?.isNonGeographic() ?? false;
}

/** Groups the digits of an E.164 number for display. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function maskPhone(phone: string): string {
  return `••• ${phone.slice(-VISIBLE_DIGIT_COUNT)}`;
}
