import { z } from 'zod';
import { allowDeletion } from './feed.ts';
import {
  identifierSchema,
  instantSchema,
  nameSchema,
  shortTextSchema,
  unsignedKopecksSchema,
} from './primitives.ts';
import { createListSchema, idParamsSchema, NO_CONTENT, type Route } from './route.ts';

const menuItemFieldsSchema = z.object({
  id: identifierSchema,
  schoolId: identifierSchema,
  name: nameSchema,
  category: shortTextSchema,
  price: unsignedKopecksSchema,
  active: z.boolean(),
});
export type MenuItemRecord = z.infer<typeof menuItemFieldsSchema>;

const banSchema = z.object({
  isSynced: z.boolean(),
  /** False when the child's current school does not have the dish. */
  appliesAtSchool: z.boolean(),
  createdAt: instantSchema,
  isCreatedByCurrentParent: z.boolean(),
  lastRefusedAt: instantSchema.nullable(),
});
export type Ban = z.infer<typeof banSchema>;

const menuItemSchema = menuItemFieldsSchema.omit({ schoolId: true }).extend({
  ban: banSchema.nullable(),
  /** A ban was removed, and the operator has not acknowledged that yet. */
  isUnbanPending: z.boolean(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

const banParamsSchema = idParamsSchema.extend({ menuItemId: identifierSchema });

export const getMenuRoute = {
  method: 'GET',
  url: '/children/:id/menu',
  schema: {
    summary: "List the school's menu with the child's bans",
    params: idParamsSchema,
    response: { 200: createListSchema(menuItemSchema) },
  },
} satisfies Route;

export const banMenuItemRoute = {
  method: 'PUT',
  url: '/children/:id/bans/:menuItemId',
  schema: { summary: 'Ban a menu item', params: banParamsSchema, response: NO_CONTENT },
} satisfies Route;

export const allowMenuItemRoute = {
  method: 'DELETE',
  url: '/children/:id/bans/:menuItemId',
  schema: { summary: 'Remove a ban', params: banParamsSchema, response: NO_CONTENT },
} satisfies Route;

export const menuItemRecordSchema = allowDeletion(
  menuItemFieldsSchema,
  menuItemFieldsSchema.pick({ schoolId: true, id: true }),
);
