import { z } from 'zod';
import { useStoredText } from '@/common/hooks/useStoredText';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import { parseStoredJson } from '@/common/utils/parseStoredJson';

interface LastAmount {
  /** In kopecks. Undefined until it has been read, and null before the first top-up. */
  lastAmount: number | null | undefined;
  saveLastAmount: (amount: number) => void;
}

export function useLastAmount(): LastAmount {
  const [text, saveText] = useStoredText(STORAGE_KEYS.lastTopUpAmount);
  return {
    lastAmount: text === undefined ? undefined : parseStoredJson(text, z.int().positive()),
    saveLastAmount: (amount) => saveText(JSON.stringify(amount)),
  };
}
