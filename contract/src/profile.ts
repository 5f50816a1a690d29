import { z } from 'zod';
import { languageSchema } from './primitives.ts';
import { NO_CONTENT, type Route } from './route.ts';

export const parentSchema = z.object({
  id: z.string(),
  phone: z.string(),
  language: languageSchema,
  biometricEnabled: z.boolean(),
});
export type Parent = z.infer<typeof parentSchema>;

const profilePatchSchema = parentSchema.pick({ language: true, biometricEnabled: true }).partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export const getProfileRoute = {
  method: 'GET',
  url: '/me',
  schema: { summary: 'Read the profile', response: { 200: parentSchema } },
} satisfies Route;

export const updateProfileRoute = {
  method: 'PATCH',
  url: '/me',
  schema: {
    summary: 'Change the profile',
    body: profilePatchSchema,
    response: { 200: parentSchema },
  },
} satisfies Route;

export const deleteAccountRoute = {
  method: 'DELETE',
  url: '/me',
  schema: {
    summary: 'Flag the account for deletion and revoke its sessions',
    response: NO_CONTENT,
  },
} satisfies Route;
