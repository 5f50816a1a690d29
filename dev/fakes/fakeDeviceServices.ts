import { nanoid } from '@reduxjs/toolkit';
import type { DeviceServices } from '@/common/services/deviceServices';
import { FakeBiometrics } from './fakeBiometrics';
import { FakeConnectivity } from './fakeConnectivity';
import { FakePushChannel } from './fakePushChannel';
import { FakeStorage } from './fakeStorage';
import { FakePaymentView } from './fakeViews';

interface FakeDeviceServices extends DeviceServices {
  secureStorage: FakeStorage;
  keyValueStorage: FakeStorage;
  connectivity: FakeConnectivity;
  biometrics: FakeBiometrics;
  pushChannel: FakePushChannel;
}

export function createFakeDeviceServices(): FakeDeviceServices {
  return {
    secureStorage: new FakeStorage(),
    keyValueStorage: new FakeStorage(),
    connectivity: new FakeConnectivity(),
    biometrics: new FakeBiometrics(),
    pushChannel: new FakePushChannel(),
    createUuid: () => nanoid(),
    PaymentView: FakePaymentView,
  };
}
