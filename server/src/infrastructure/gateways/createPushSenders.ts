import { z } from 'zod';
import { createApnsSender } from './apnsSender.ts';
import { createFcmAuthClient } from './fcmAuthClient.ts';
import { createFcmSender } from './fcmSender.ts';
import type { ApnsCredentials, FcmCredentials, PushCredentials } from './pushCredentials.ts';
import type { PushSender, PushSenders } from './pushSender.ts';

function configureApnsSender(credentials: ApnsCredentials): PushSender {
  return createApnsSender({
    url: credentials.APNS_URL,
    bundleId: credentials.APNS_BUNDLE_ID,
    token: {
      key: credentials.APNS_PRIVATE_KEY,
      keyId: credentials.APNS_KEY_ID,
      teamId: credentials.APNS_TEAM_ID,
    },
  });
}

function configureFcmSender(credentials: FcmCredentials): PushSender {
  const client = createFcmAuthClient({
    email: credentials.FCM_CLIENT_EMAIL,
    key: credentials.FCM_PRIVATE_KEY,
  });
  return createFcmSender({
    url: 'https://fcm.googleapis.com',
    projectId: credentials.FCM_PROJECT_ID,
    getAccessToken: async () => z.string().parse((await client.getAccessToken()).token),
  });
}

export function createPushSenders({ apns, fcm }: PushCredentials): PushSenders {
  return { ios: apns && configureApnsSender(apns), android: fcm && configureFcmSender(fcm) };
}
