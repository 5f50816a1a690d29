import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '@/common/services/deviceServices';
import { biometrics } from './biometrics';
import { buildInfo } from './buildInfo';
import { connectivity } from './connectivity';
import { location } from './location';
import { MapView } from './MapView';
import { PaymentView } from './PaymentView';
import { secureStorage } from './secureStorage';

/** The push channel is separate, because Expo Go supports every service but that one. */
export const baseDeviceServices: Omit<DeviceServices, 'pushChannel'> = {
  buildInfo,
  secureStorage,
  keyValueStorage: AsyncStorage,
  connectivity,
  biometrics,
  location,
  createUuid: randomUUID,
  copyText: setStringAsync,
  MapView,
  PaymentView,
};
