/** Returns the form that all spellings of `text` share when they differ only in letter case. */
export function foldLetterCase(text: string): string {
  return text.toLowerCase();
}
