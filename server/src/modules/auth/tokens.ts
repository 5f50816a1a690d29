// A session's root refresh token is a random secret. Each successor is
// `<root's hash>.<generation>.<random secret>`, so it identifies its session and age after its own
// row has been deleted.
import { randomBytes } from 'node:crypto';
import { hashText } from '../../infrastructure/hash.ts';

const SECRET_BYTE_COUNT = 32;
const SUCCESSOR_PATTERN = /^([\w-]+)\.(\d+)\.[\w-]+$/;

export interface PresentedToken {
  tokenHash: Buffer;
  rootHash: Buffer;
  /** What a successor states, unverified. A root's generation is only in its row. */
  generation?: number;
}

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

export function generateSuccessorToken(rootHash: Buffer, generation: number): string {
  return `${rootHash.toString('base64url')}.${generation}.${generateSecret()}`;
}

export function parseRefreshToken(token: string): PresentedToken {
  const tokenHash = hashText(token);
  const [, rootHash, generation] = SUCCESSOR_PATTERN.exec(token) ?? [];
  return rootHash
    ? { tokenHash, rootHash: Buffer.from(rootHash, 'base64url'), generation: Number(generation) }
    : { tokenHash, rootHash: tokenHash };
}
