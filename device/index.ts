import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '@/common/services/deviceServices';
import { connectivity } from './connectivity';
import { secureStorage } from './secureStorage';

export const deviceServices: DeviceServices = {
  secureStorage,
  keyValueStorage: AsyncStorage,
  connectivity,
  createUuid: randomUUID,
};
