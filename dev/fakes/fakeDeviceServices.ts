import { nanoid } from '@reduxjs/toolkit';
import type { DeviceServices } from '@/common/services/deviceServices';
import { FakeBiometrics } from './fakeBiometrics';
import { FakeConnectivity } from './fakeConnectivity';
import { FakeLocation } from './fakeLocation';
import { FakePushChannel } from './fakePushChannel';
import { FakeStorage } from './fakeStorage';
import { FakeMapView, FakePaymentView } from './fakeViews';
import { SAMPLE_BUILD_INFO } from './sampleBuildInfo';

interface FakeDeviceServices extends DeviceServices {
  secureStorage: FakeStorage;
  keyValueStorage: FakeStorage;
  connectivity: FakeConnectivity;
  biometrics: FakeBiometrics;
  pushChannel: FakePushChannel;
  location: FakeLocation;
}

export function createFakeDeviceServices(): FakeDeviceServices {
  return {
    buildInfo: SAMPLE_BUILD_INFO,
    secureStorage: new FakeStorage(),
    keyValueStorage: new FakeStorage(),
    connectivity: new FakeConnectivity(),
    biometrics: new FakeBiometrics(),
    pushChannel: new FakePushChannel(),
    location: new FakeLocation(),
    createUuid: () => nanoid(),
    copyText: () => Promise.resolve(),
    MapView: FakeMapView,
    PaymentView: FakePaymentView,
  };
}
