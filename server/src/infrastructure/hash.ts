import { createHash } from 'node:crypto';

/** Returns the 32-byte SHA-256 digest of `text`. */
export function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
