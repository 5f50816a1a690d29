import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { baseDeviceServices } from '@/device';
import { pushChannel } from '@/device/pushChannel';

const services = { ...baseDeviceServices, pushChannel };
const apiOptions = { baseURL: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => createElement(App, { services, apiOptions }));
