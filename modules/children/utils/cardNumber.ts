/** Keeps the digits of `text` and groups them in fours, as a card prints them. */
export function formatTypedCardNumber(text: string): string {
  return text.replace(/\D/g, '').replace(/\d{4}(?=\d)/g, '$& ');
}
