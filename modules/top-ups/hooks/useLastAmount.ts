import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { parseStoredJson } from '@/common/utils/parseStoredJson';

const STORAGE_KEY = 'last-top-up-amount';

interface LastAmount {
  /** In kopecks. Undefined until it has been read, and null before the first top-up. */
  lastAmount: number | null | undefined;
  saveLastAmount: (amount: number) => void;
}

export function useLastAmount(): LastAmount {
  const { keyValueStorage } = useDeviceServices();
  const [lastAmount, setLastAmount] = useState<number | null>();

  useEffect(() => {
    void keyValueStorage
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then((text) => setLastAmount(parseStoredJson(text, z.int().positive())));
  }, [keyValueStorage]);

  function saveLastAmount(amount: number): void {
    keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(amount)).catch(console.warn);
  }

  return { lastAmount, saveLastAmount };
}
