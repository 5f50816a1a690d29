import { waitFor } from '@testing-library/react-native';
import { getAdapter } from 'axios';
import { createFakeDeviceServices } from '@/dev/fakes/fakeDeviceServices';
import { SimulatorPushChannel } from '@/dev/fakes/simulatorPushChannel';
import { launchApp, storeSession } from '../support/app/interactions';
import { createParent, getBackendUrls } from '../support/backend/client';

/** A phone with fake device services whose app talks to the real server over HTTP. */
export function createPhone() {
  const urls = getBackendUrls();

  async function sendRequest(config) {
    if (phone.isInAirplaneMode) throw new Error('Network Error');
    const response = await getAdapter('http')({ ...config, proxy: false });
    phone.answeredUrls.push(config.url);
    return response;
  }

  const phone = {
    services: {
      ...createFakeDeviceServices(),
      pushChannel: new SimulatorPushChannel(urls.phoneServices),
    },
    isInAirplaneMode: false,
    answeredUrls: [],
    launchApp() {
      phone.restartApp = launchApp(phone.services, { baseURL: urls.api, adapter: sendRequest });
    },
  };
  return phone;
}

/** Opens the app for a signed-in parent of `children` and waits until it can receive pushes. */
export async function launchAsParentOf(children) {
  const phone = createPhone();
  const { session, client } = await createParent(children);
  await storeSession(phone.services, session);
  phone.launchApp();
  await waitFor(() => expect(phone.answeredUrls).toContain('/me/push-token'));
  return Object.assign(phone, { client });
}
