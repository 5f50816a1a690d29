import { SIGN_IN_CODE_LENGTH } from '@balam/contract/limits';

/** Returns the characters whose insertion turned `previousText` into the longer `text`. */
function findInsertedText(text: string, previousText: string): string {
  const startIndex = [...text].findIndex((character, index) => character !== previousText[index]);
  return text.slice(startIndex, startIndex + text.length - previousText.length);
}

/**
 * Keeps only the digits of `text`, so that a whole pasted SMS works. Digits that are added to a
 * complete `previousCode` start a new code, because each submission uses one of the five tries.
 */
export function readTypedCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const startsNewCode =
    previousCode.length === SIGN_IN_CODE_LENGTH && digits.length > SIGN_IN_CODE_LENGTH;
  const code = startsNewCode ? findInsertedText(digits, previousCode) : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
