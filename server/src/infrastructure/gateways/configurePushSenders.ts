import { urlSchema } from '@balam/contract/primitives';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { createPrivateKeySchema, readEnvironment } from '../environment.ts';
import { createApnsSender } from './apnsSender.ts';
import { createFcmAuthClient } from './fcmAuthClient.ts';
import { createFcmSender } from './fcmSender.ts';
import type { PushSender, PushSenders } from './pushSender.ts';

const apnsEnvironmentSchema = z.object({
  APNS_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APNS_KEY_ID: z.string().min(1),
  APNS_TEAM_ID: z.string().min(1),
  APNS_BUNDLE_ID: z.string().min(1),
  APNS_URL: urlSchema.default('https://api.push.apple.com'),
});

const fcmEnvironmentSchema = z.object({
  FCM_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  FCM_CLIENT_EMAIL: z.string().min(1),
  FCM_PROJECT_ID: z.string().min(1),
});

function configureApnsSender(): PushSender {
  const environment = readEnvironment(apnsEnvironmentSchema);
  return createApnsSender({
    url: environment.APNS_URL,
    bundleId: environment.APNS_BUNDLE_ID,
    token: {
      key: environment.APNS_PRIVATE_KEY,
      keyId: environment.APNS_KEY_ID,
      teamId: environment.APNS_TEAM_ID,
    },
  });
}

function configureFcmSender(): PushSender {
  const environment = readEnvironment(fcmEnvironmentSchema);
  const client = createFcmAuthClient({
    email: environment.FCM_CLIENT_EMAIL,
    key: environment.FCM_PRIVATE_KEY,
  });
  return createFcmSender({
    url: 'https://fcm.googleapis.com',
    projectId: environment.FCM_PROJECT_ID,
    getAccessToken: async () => z.string().parse((await client.getAccessToken()).token),
  });
}

/** A platform is configured when any of its variables is set; it then needs all of them. */
export function configurePushSenders(logger: FastifyBaseLogger): PushSenders {
  function configureSender(prefix: string, createSender: () => PushSender): PushSender | undefined {
    if (Object.keys(process.env).some((name) => name.startsWith(prefix))) return createSender();
    logger.warn(`No ${prefix}* variable is set, so this instance sends no pushes to that platform`);
    return undefined;
  }

  return {
    ios: configureSender('APNS_', configureApnsSender),
    android: configureSender('FCM_', configureFcmSender),
  };
}
