import type { KeyValueStorage, SecureStorage } from '@/common/services/deviceServices';

export class FakeStorage implements SecureStorage, KeyValueStorage {
  /** `items` can be the browser's `localStorage`, which keeps the values over a reload. */
  constructor(readonly items: Record<string, string> = {}) {}

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items[key] ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.items[key] = value;
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve(Object.keys(this.items));
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.resolve(keys.map((key) => [key, this.items[key] ?? null]));
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) delete this.items[key];
    return Promise.resolve();
  }
}
