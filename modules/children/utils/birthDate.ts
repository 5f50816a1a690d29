import { dateSchema } from '@balam/contract/primitives';

/** Inserts the dots that a numeric keypad cannot type, once all eight digits are there. */
export function formatTypedBirthDate(text: string): string {
  return text.replace(/^(\d{2})(\d{2})(\d{4})$/, '$1.$2.$3');
}

/** Reads a day-first or ISO date with any separators. Returns `YYYY-MM-DD`, or null. */
export function parseBirthDate(text: string): string | null {
  const parts = formatTypedBirthDate(text.trim()).match(/\d+/g);
  if (parts?.length !== 3) return null;

  const [year = '', month = '', day = ''] = parts[0].length === 4 ? parts : parts.reverse();
  const fullYear = year.length === 2 ? `20${year}` : year;
  return (
    dateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ??
    null
  );
}
