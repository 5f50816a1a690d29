import { SIGN_IN_CODE_LENGTH } from '@balam/contract/limits';

/** Returns the characters whose insertion turned `previousText` into the longer `text`. */
function findInsertedText(text: string, previousText: string): string {
  const startIndex = [...text].findIndex((character, index) => character !== previousText[index]);
  return text.slice(startIndex, startIndex + text.length - previousText.length);
}

/**
 * Keeps only the digits of `text`, so that a whole pasted SMS works. A whole pasted code, or digits
 * added to a complete `previousCode`, start a new code, because each submission uses one of the tries.
 */
export function readTypedCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const insertedCount = digits.length - previousCode.length;
  const startsNewCode =
    insertedCount === SIGN_IN_CODE_LENGTH ||
    (insertedCount > 0 && previousCode.length === SIGN_IN_CODE_LENGTH);
  const code = startsNewCode ? findInsertedText(digits, previousCode) : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
