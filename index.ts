import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { deviceServices } from '@/device';

const apiOptions = { baseURL: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => createElement(App, { services: deviceServices, apiOptions }));
