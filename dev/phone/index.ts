import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { deviceServices } from '@/device';

const services = deviceServices;
const apiOptions = { baseURL: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => createElement(App, { services, apiOptions }));
