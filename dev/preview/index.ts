import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createFakeDeviceServices } from '../fakes/fakeDeviceServices';
import { FakeStorage } from '../fakes/fakeStorage';
import { SimulatorPushChannel } from '../fakes/simulatorPushChannel';
import { FramePaymentView } from './FramePaymentView';

const storage = new FakeStorage(localStorage);
const services = {
  ...createFakeDeviceServices(),
  secureStorage: storage,
  keyValueStorage: storage,
  PaymentView: FramePaymentView,
  pushChannel: new SimulatorPushChannel(process.env.EXPO_PUBLIC_PHONE_SERVICES_URL),
};
const apiOptions = { baseURL: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => createElement(App, { services, apiOptions }));
