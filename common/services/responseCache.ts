import { z } from 'zod';
import { parseStoredJson } from '@/common/utils/parseStoredJson';
import type { KeyValueStorage } from './deviceServices';
import { STORAGE_KEYS } from './storageKeys';

/** Increment when a response's shape changes; entries of another version are fetched again. */
const FORMAT_VERSION = 2;

// Android's AsyncStorage holds 6 MB and cannot read a row over 2 MB. A character takes at most
// 3 bytes.
export const MAX_ENTRY_LENGTH = 600_000;
export const MAX_TOTAL_LENGTH = 1_500_000;
export const MAX_ENTRY_COUNT = 200;

const responseSchema = z.object({
  endpointName: z.string(),
  originalArgs: z.unknown().optional(),
  data: z.unknown().refine((data): boolean => data !== undefined && data !== null),
  fulfilledTimeStamp: z.number(),
});
export type CachedResponse = z.infer<typeof responseSchema>;

const rowSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  sessionId: z.string(),
  response: responseSchema,
});

interface Entry {
  cacheKey: string;
  response: CachedResponse;
  length: number;
}

/** The saved responses of one session: one storage row for each query, mirrored in memory. */
export class ResponseCache {
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly storage: KeyValueStorage) {}

  getResponse(cacheKey: string): CachedResponse | undefined {
    return this.entries.get(cacheKey)?.response;
  }

  listEntries(): Entry[] {
    return [...this.entries.values()];
  }

  /** Deletes rows that are unreadable or belong to another session. */
  async loadResponses(sessionId: string): Promise<void> {
    const discardedKeys: string[] = [];
    for (const [storageKey, text] of await this.storage.multiGet(await this.listStorageKeys())) {
      const row = parseStoredJson(text, rowSchema);
      const cacheKey = storageKey.slice(STORAGE_KEYS.responsePrefix.length);
      if (text && row?.sessionId === sessionId) {
        this.entries.set(cacheKey, { cacheKey, response: row.response, length: text.length });
      } else discardedKeys.push(storageKey);
    }
    await this.removeRows(discardedKeys);
  }

  async saveResponse(sessionId: string, cacheKey: string, response: CachedResponse): Promise<void> {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, sessionId, response });
    this.entries.set(cacheKey, { cacheKey, response, length: text.length });
    const evictedKeys = this.evictEntries();

    // Both calls start before the first await, so a later `clearResponses` runs after them.
    await Promise.all([
      this.removeRows(evictedKeys.map((key) => STORAGE_KEYS.responsePrefix + key)),
      this.entries.has(cacheKey)
        ? this.storage.setItem(STORAGE_KEYS.responsePrefix + cacheKey, text)
        : Promise.resolve(),
    ]);
  }

  async removeResponse(cacheKey: string): Promise<void> {
    this.entries.delete(cacheKey);
    await this.removeRows([STORAGE_KEYS.responsePrefix + cacheKey]);
  }

  async clearResponses(): Promise<void> {
    this.entries.clear();
    await this.removeRows(await this.listStorageKeys());
  }

  /** Evicts the oldest above MAX_ENTRY_COUNT and the largest above MAX_TOTAL_LENGTH. */
  private evictEntries(): string[] {
    const newestFirst = this.listEntries().sort(
      (left, right) => right.response.fulfilledTimeStamp - left.response.fulfilledTimeStamp,
    );
    const evictedEntries = newestFirst.slice(MAX_ENTRY_COUNT);
    const smallestFirst = newestFirst
      .slice(0, MAX_ENTRY_COUNT)
      .sort((left, right) => left.length - right.length);

    let totalLength = 0;
    for (const entry of smallestFirst) {
      totalLength += entry.length;
      if (entry.length > MAX_ENTRY_LENGTH || totalLength > MAX_TOTAL_LENGTH) {
        evictedEntries.push(entry);
      }
    }
    for (const { cacheKey } of evictedEntries) this.entries.delete(cacheKey);
    return evictedEntries.map((entry) => entry.cacheKey);
  }

  private async listStorageKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) =>
      key.startsWith(STORAGE_KEYS.responsePrefix),
    );
  }

  private async removeRows(storageKeys: string[]): Promise<void> {
    if (storageKeys.length > 0) await this.storage.multiRemove(storageKeys);
  }
}
