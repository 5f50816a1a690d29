import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import { parseStoredJson } from '@/common/utils/parseStoredJson';

export const MAX_STORED_TAP_COUNT = 100;

let handledIdsPromise: Promise<Set<string>> | undefined;

async function loadHandledIds(): Promise<Set<string>> {
  const text = await AsyncStorage.getItem(STORAGE_KEYS.handledTaps).catch(() => null);
  return new Set(parseStoredJson(text, z.array(z.string())));
}

/**
 * Records a tap on a notification and returns whether it is the first. Android can deliver a tap
 * twice, and after each process death it replays the tap that first started the app.
 */
export async function recordTap(notificationId: string): Promise<boolean> {
  handledIdsPromise ??= loadHandledIds();
  const handledIds = await handledIdsPromise;

  // A replayed id moves to the end, so newer taps do not evict it.
  const isDuplicate = handledIds.delete(notificationId);
  handledIds.add(notificationId);
  const newestIds = [...handledIds].slice(-MAX_STORED_TAP_COUNT);
  AsyncStorage.setItem(STORAGE_KEYS.handledTaps, JSON.stringify(newestIds)).catch(console.warn);
  return !isDuplicate;
}
