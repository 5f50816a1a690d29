/** Stands for a value that was not recorded. */
export const MISSING_VALUE = '—';

/** Joins the non-empty parts of a detail line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
