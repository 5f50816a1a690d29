import type { Generated } from 'kysely';
import type { BooleanColumnWithDefault } from './columns.ts';

export interface AuthTables {
  signInCodes: {
    phoneHash: Buffer;
    codeHash: Buffer | null;
    sentAt: Date | null;
    wrongAttemptCount: Generated<number>;
    lockedUntil: Date | null;
  };
  sessions: {
    id: Generated<number>;
    parentId: number;
    accessTokenHash: Buffer;
    /** The generation of the newest refresh token. */
    generation: number;
    refreshedAt: Date;
  };
  refreshTokens: {
    tokenHash: Buffer;
    sessionId: number;
    generation: number;
    /** Set only by version 1.0.0. Such a token cannot refresh, but it can revoke its session. */
    isReplaced: BooleanColumnWithDefault;
    expiresAt: Date;
  };
}
