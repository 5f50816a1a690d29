function normalizeText(text: string): string {
  return text.toLowerCase().replace(/ё/g, 'е');
}

/** Matches when `text` contains every word of `search`, ignoring case and the dots of ё. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
