import { createPrivateKey } from 'node:crypto';
import { urlSchema } from '@balam/contract/primitives';
import { validateStrict } from 'compare-versions';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { validateInput } from './validation.ts';

const MIN_SECRET_LENGTH = 32;
const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const portSchema = z.coerce.number().int().min(1).max(65_535);
const versionSchema = z.string().trim().refine(validateStrict, 'must be a version such as 1.1.0');

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
    'must list IP addresses, CIDR ranges or loopback',
  );

/** Reads an empty value as an absent one, as a deployment template leaves it. */
function createOptionalSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return z.preprocess((value) => value || undefined, schema.optional()).optional();
}

/** Accepts `\n` for a line break, as a service account file and most secret stores write it. */
export function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodString {
  return z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine(
      (pem) => attempt(() => createPrivateKey(pem))[1]?.asymmetricKeyType === keyType,
      `must be a PEM private key of type ${keyType}`,
    );
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^mysql$/,
      abort: true,
      error: 'must have the form mysql://user:password@host:port/database',
    })
    .refine((url) => new URL(url).pathname.length > 1, 'must name a database'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_PORT: createOptionalSchema(portSchema),
  PUBLIC_URL: urlSchema,
  AUTH_CODE_SECRET: secretSchema,
  FEED_TOKEN: secretSchema,
  PREVIOUS_FEED_TOKEN: createOptionalSchema(secretSchema),
  OPERATOR_URL: urlSchema,
  OPERATOR_TOKEN: z.string().min(1),
  SMS_GATEWAY_URL: urlSchema,
  TRUST_PROXY: proxyListSchema.default('loopback'),
  MIN_APP_VERSION: createOptionalSchema(versionSchema),
});
export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

/** Parses `process.env`, or exits naming each invalid variable. Values are secret and not printed. */
export function readEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  const result = validateInput(schema, process.env, 'environment');
  if (result.isValid) return result.value;

  for (const { field, requirement } of result.violations) {
    console.error(`Environment variable ${field} ${requirement}`);
  }
  process.exit(1);
}
