import { useEffect, useState } from 'react';
import { useDeviceServices } from './useDeviceServices';

/**
 * Returns the text that the phone stores under `key`, and its setter. The text is undefined until
 * it has been read, and null when there is none.
 */
export function useStoredText(key: string): [string | null | undefined, (text: string) => void] {
  const { keyValueStorage } = useDeviceServices();
  const [storedText, setStoredText] = useState<string | null>();

  useEffect(() => {
    keyValueStorage.getItem(key).then(setStoredText, () => setStoredText(null));
  }, [keyValueStorage, key]);

  function saveText(text: string): void {
    setStoredText(text);
    keyValueStorage.setItem(key, text).catch(console.warn);
  }

  return [storedText, saveText];
}
