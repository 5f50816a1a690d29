import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import type { DeviceServices } from '@/common/services/deviceServices';
import { createFakeDeviceServices } from '../fakes/fakeDeviceServices';
import { FakeStorage } from '../fakes/fakeStorage';
import { SimulatorPushChannel } from '../fakes/simulatorPushChannel';
import { FramePaymentView } from './FramePaymentView';

const storage = new FakeStorage(localStorage);
const services: DeviceServices = {
  ...createFakeDeviceServices(),
  secureStorage: storage,
  keyValueStorage: storage,
  biometrics: {
    isAvailable: () => Promise.resolve(true),
    authenticateUser: ({ promptMessage }) =>
      Promise.resolve(confirm(promptMessage) ? 'success' : 'failure'),
  },
  PaymentView: FramePaymentView,
  pushChannel: new SimulatorPushChannel(process.env.EXPO_PUBLIC_PHONE_SERVICES_URL),
};
const apiOptions = { baseURL: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => createElement(App, { services, apiOptions }));
