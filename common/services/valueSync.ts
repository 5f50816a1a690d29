import { z } from 'zod';
import { parseStoredJson } from '@/common/utils/parseStoredJson';
import type { AppThunk } from './thunks';

const syncRecordSchema = z.object({
  sessionId: z.string(),
  valueJson: z.string(),
  sentAt: z.number(),
});

interface SyncOptions<Value> {
  /** Where the last value that the server confirmed is recorded. */
  storageKey: string;
  value: Value;
  sendValue: (value: Value) => Promise<unknown>;
  /** After this time an unchanged value is sent again. */
  maxAgeMs?: number;
}

/** Sends `value` unless the server has already confirmed it to the current session. */
export function syncValue<Value>({
  storageKey,
  value,
  sendValue,
  maxAgeMs = Infinity,
}: SyncOptions<Value>): AppThunk {
  return async (_dispatch, _getState, { sessionStore, services: { keyValueStorage } }) => {
    const sessionId = sessionStore.getSession()?.id;
    if (!sessionId) return;

    const valueJson = JSON.stringify(value);
    const record = parseStoredJson(await keyValueStorage.getItem(storageKey), syncRecordSchema);
    // The age is negative after the phone's clock has been set back.
    const isConfirmed =
      record?.sessionId === sessionId &&
      record.valueJson === valueJson &&
      Math.abs(Date.now() - record.sentAt) < maxAgeMs;
    if (isConfirmed) return;

    // After a lost response the server can hold either value, so neither counts as confirmed.
    await keyValueStorage.multiRemove([storageKey]);
    await sendValue(value);
    const newRecord = { sessionId, valueJson, sentAt: Date.now() };
    await keyValueStorage.setItem(storageKey, JSON.stringify(newRecord));
  };
}
