import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from './limits.ts';
import { shortTextSchema } from './primitives.ts';
import { parentSchema } from './profile.ts';
import { NO_CONTENT, type Route } from './route.ts';

export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must have ${SIGN_IN_CODE_LENGTH} digits`);

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

const signInResultSchema = tokenPairSchema.extend({ parent: parentSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: shortTextSchema });

export const requestCodeRoute = {
  method: 'POST',
  url: '/auth/code',
  config: { access: 'public' },
  schema: {
    summary: 'Send a sign-in code by SMS',
    body: z.object({ phone: shortTextSchema }),
    response: { 200: z.object({ resendAfterSeconds: z.int() }) },
  },
} satisfies Route;

export const verifyCodeRoute = {
  method: 'POST',
  url: '/auth/verify',
  config: { access: 'public' },
  schema: {
    summary: 'Exchange a sign-in code for a session',
    body: z.object({ phone: shortTextSchema, code: signInCodeSchema }),
    response: { 200: signInResultSchema },
  },
} satisfies Route;

export const refreshSessionRoute = {
  method: 'POST',
  url: '/auth/refresh',
  config: { access: 'public' },
  schema: {
    summary: 'Rotate both tokens of a session',
    body: refreshTokenBodySchema,
    response: { 200: tokenPairSchema },
  },
} satisfies Route;

export const revokeSessionRoute = {
  method: 'POST',
  url: '/auth/logout',
  config: { access: 'public' },
  schema: {
    summary: 'Revoke a session and its push token',
    body: refreshTokenBodySchema,
    response: NO_CONTENT,
  },
} satisfies Route;
