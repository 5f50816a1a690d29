import { setItemAsync } from 'expo-secure-store';
import { SECURE_STORAGE_KEYS } from '@/common/services/storageKeys';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

it.each(Object.values(SECURE_STORAGE_KEYS))(
  'stores %s under a valid key, on this device only',
  async (key) => {
    await secureStorage.setItem(key, 'value');

    expect(setItemAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^[\w.-]+$/), 'value', {
      keychainAccessible: 'this-device-only',
    });
  },
);
