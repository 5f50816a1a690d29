import { tokenPairSchema } from '@balam/contract/auth';
import { z } from 'zod';
import { parseStoredJson } from '@/common/utils/parseStoredJson';
import type { SecureStorage } from './deviceServices';
import { SECURE_STORAGE_KEYS } from './storageKeys';

// One record holds the tokens and the lock flag, so that tokens are never read without the flag.
const storedSessionSchema = tokenPairSchema.extend({
  /** Created on the phone at sign-in and unchanged by token rotation. */
  id: z.string(),
  /** When the tokens arrived, as epoch time on the phone's clock. */
  refreshedAt: z.number(),
  parentId: z.string(),
  phone: z.string(),
  isBiometricEnabled: z.boolean(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

/** The current session, held in memory and written through to secure storage. */
export class SessionStore {
  private session: StoredSession | null = null;

  constructor(private readonly storage: SecureStorage) {}

  getSession(): StoredSession | null {
    return this.session;
  }

  /** A missing or malformed record is no session. Rejects when the storage cannot be read. */
  async loadSession(): Promise<StoredSession | null> {
    const text = await this.storage.getItem(SECURE_STORAGE_KEYS.session);
    this.session = parseStoredJson(text, storedSessionSchema);
    return this.session;
  }

  async saveSession(session: StoredSession): Promise<void> {
    this.session = session;
    await this.storage.setItem(SECURE_STORAGE_KEYS.session, JSON.stringify(session));
  }

  /** Does nothing when the session with `sessionId` has ended. */
  async updateSession(sessionId: string, changes: Partial<StoredSession>): Promise<void> {
    if (this.session?.id === sessionId) await this.saveSession({ ...this.session, ...changes });
  }

  async removeSession(): Promise<void> {
    this.session = null;
    await this.storage.removeItem(SECURE_STORAGE_KEYS.session);
  }
}
