import { getAdapter } from 'axios';
import { createFakeDeviceServices } from '@/dev/fakes/fakeDeviceServices';
import { launchApp, storeSession } from '../support/app/interactions';
import { createParent, getBackendUrls } from '../support/backend/client';

/** A phone with fake device services whose app talks to the real server over HTTP. */
export function createPhone() {
  const sendRequest = getAdapter('http');
  const phone = {
    services: createFakeDeviceServices(),
    isInAirplaneMode: false,
    launchApp() {
      phone.restartApp = launchApp(phone.services, {
        baseURL: getBackendUrls().api,
        adapter: (config) =>
          phone.isInAirplaneMode
            ? Promise.reject(new Error('Network Error'))
            : sendRequest({ ...config, proxy: false }),
      });
    },
  };
  return phone;
}

/** Opens the app for a signed-in parent of `pupils`. */
export async function launchAsParentOf(pupils, phone = createPhone()) {
  const { session, client } = await createParent(pupils);
  await storeSession(phone.services, session);
  phone.launchApp();
  return Object.assign(phone, { client });
}
