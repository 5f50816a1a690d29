import { urlSchema } from '@balam/contract/primitives';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { createPrivateKeySchema, readEnvironment } from '../environment.ts';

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

export type ApnsCredentials = z.infer<typeof apnsEnvironmentSchema>;
export type FcmCredentials = z.infer<typeof fcmEnvironmentSchema>;

export interface PushCredentials {
  apns?: ApnsCredentials;
  fcm?: FcmCredentials;
}

/** A platform is configured when any of its variables is set; it then needs all of them. */
export function readPushCredentials(logger: FastifyBaseLogger): PushCredentials {
  function readVariables<Credentials>(
    prefix: string,
    schema: z.ZodType<Credentials>,
  ): Credentials | undefined {
    if (Object.keys(process.env).some((name) => name.startsWith(prefix))) {
      return readEnvironment(schema);
    }
    logger.warn(`No ${prefix}* variable is set, so this instance sends no pushes to that platform`);
    return undefined;
  }

  return {
    apns: readVariables('APNS_', apnsEnvironmentSchema),
    fcm: readVariables('FCM_', fcmEnvironmentSchema),
  };
}
