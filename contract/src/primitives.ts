import { z } from 'zod';
import {
  MAX_AMOUNT_KOPECKS,
  MAX_CARD_DIGIT_COUNT,
  MAX_IDENTIFIER_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MAX_URL_LENGTH,
  MAX_YEAR,
  MIN_CARD_DIGIT_COUNT,
  MIN_YEAR,
} from './limits.ts';

// A custom message states only the requirement; the server adds the field name and the value.

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

const YEAR_REQUIREMENT = `must have a year from ${MIN_YEAR} to ${MAX_YEAR}`;

// Trimmed because MySQL ignores trailing spaces in comparisons. An unpaired surrogate has no UTF-8
// encoding, so it would be stored as a different character.
export const textSchema = z
  .string()
  .trim()
  .regex(/^[^\ud800-\udfff]*$/u, 'must be well-formed Unicode');

/** A safe integer means its decimal string. */
export const identifierSchema = z.preprocess(
  (value: string | number) => (Number.isSafeInteger(value) ? String(value) : value),
  textSchema.min(1).max(MAX_IDENTIFIER_LENGTH),
);
export const shortTextSchema = textSchema.normalize().max(MAX_SHORT_TEXT_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const longTextSchema = textSchema.normalize().max(MAX_LONG_TEXT_LENGTH);
export const urlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' })
  .max(MAX_URL_LENGTH);

export const dateSchema = z.iso
  .date('must be a date in YYYY-MM-DD format')
  .refine(hasSupportedYear, YEAR_REQUIREMENT);

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month in YYYY-MM format')
  .refine(hasSupportedYear, YEAR_REQUIREMENT);

export const timeSchema = z.iso.time({ precision: -1, error: 'must be a time in HH:mm format' });

/** Rewrites the forms that other systems emit, such as `07:58+03` or `+0300`, as RFC 3339. */
function normalizeInstant(text: string): string {
  const match = /^(.{10})[T ](\d\d:\d\d)(:[\d.,]+)?(?:Z|([+-]\d\d):?(\d\d)?)$/i.exec(text);
  if (!match) return text;

  const [, date, time, seconds = ':00', offsetHours, offsetMinutes = '00'] = match;
  return `${date}T${time}${seconds.replace(',', '.')}${offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z'}`;
}

export const instantSchema = z
  .string()
  .overwrite(normalizeInstant)
  .check(z.iso.datetime({ offset: true, error: 'must be an ISO 8601 instant with an offset or Z' }))
  .refine(hasSupportedYear, YEAR_REQUIREMENT);

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = identifierSchema.refine(
  isTimeZoneName,
  'must be an IANA time zone name',
);

export const unsignedKopecksSchema = z.int().min(0).max(MAX_AMOUNT_KOPECKS);

export const cardNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, ''))
  .regex(
    new RegExp(`^\\d{${MIN_CARD_DIGIT_COUNT},${MAX_CARD_DIGIT_COUNT}}$`),
    `must have ${MIN_CARD_DIGIT_COUNT} to ${MAX_CARD_DIGIT_COUNT} digits`,
  );

export const languageSchema = z.enum(['ru', 'tt', 'en']);
export type Language = z.infer<typeof languageSchema>;
export const DEFAULT_LANGUAGE: Language = 'ru';

export const accountKindSchema = z.enum(['wallet', 'transport']);
export type AccountKind = z.infer<typeof accountKindSchema>;
