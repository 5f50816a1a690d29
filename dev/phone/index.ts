import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { baseDeviceServices } from '@/device';
import { SAMPLE_BUILD_INFO } from '../fakes/sampleBuildInfo';
import { SimulatorPushChannel } from '../fakes/simulatorPushChannel';

const services = {
  ...baseDeviceServices,
  buildInfo: SAMPLE_BUILD_INFO,
  pushChannel: new SimulatorPushChannel(process.env.EXPO_PUBLIC_PHONE_SERVICES_URL),
};
const apiOptions = { baseURL: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => createElement(App, { services, apiOptions }));
