import { hash } from 'node:crypto';

/** Returns the 32-byte SHA-256 digest of `text`. */
export function hashText(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}
