export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly [string, string | null][]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface Connectivity {
  onChange: (handler: (isConnected: boolean) => void) => Unsubscribe;
}

/** Everything that needs native code. An entry point hands an implementation to `<App>`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  createUuid: () => string;
}
