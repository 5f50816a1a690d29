import { z } from 'zod';
import { attendanceDaySchema, syncedThroughSchema } from './attendance.ts';
import { allowDeletion } from './feed.ts';
import { signedKopecksSchema } from './money.ts';
import { normalizePhone } from './phone.ts';
import {
  cardNumberSchema,
  dateSchema,
  identifierSchema,
  instantSchema,
  nameSchema,
  shortTextSchema,
  timeZoneSchema,
  unsignedKopecksSchema,
} from './primitives.ts';
import { createListSchema, idParamsSchema, NO_CONTENT, type Route } from './route.ts';

const notificationTogglesSchema = z.object({
  entryExit: z.boolean(),
  missedEntry: z.boolean(),
  spending: z.boolean(),
  lowBalance: z.boolean(),
  library: z.boolean(),
});
export type NotificationToggles = z.infer<typeof notificationTogglesSchema>;
export type ToggleName = keyof NotificationToggles;
export const TOGGLE_NAMES = notificationTogglesSchema.keyof().options;

const childSchema = z.object({
  id: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  birthDate: dateSchema,
  schoolName: z.string(),
  schoolUtcOffsetMinutes: z.int(),
  className: z.string(),
  cardLastDigits: z.string(),
  balances: z.object({ wallet: z.int(), transport: z.int() }),
  lowBalanceThreshold: z.int(),
  notify: notificationTogglesSchema,
  today: attendanceDaySchema,
  syncedThrough: syncedThroughSchema,
  leftAt: dateSchema.nullable(),
  otherParents: z.array(z.object({ maskedPhone: z.string(), linkedAt: instantSchema })),
});
export type Child = z.infer<typeof childSchema>;

export function hasLeftSchool({ leftAt }: Pick<Child, 'leftAt'>, today: string): boolean {
  return leftAt !== null && leftAt <= today;
}

export const cardCredentialsSchema = z.object({
  cardNumber: cardNumberSchema,
  birthDate: dateSchema,
});
export type CardCredentials = z.infer<typeof cardCredentialsSchema>;

const linkResultSchema = z.object({ child: childSchema, linkedByAnotherParent: z.boolean() });
export type LinkResult = z.infer<typeof linkResultSchema>;

const childSettingsPatchSchema = z.object({
  lowBalanceThreshold: unsignedKopecksSchema.optional(),
  notify: notificationTogglesSchema.partial().optional(),
});
export type ChildSettingsPatch = z.infer<typeof childSettingsPatchSchema>;

export const listChildrenRoute = {
  method: 'GET',
  url: '/children',
  schema: { summary: 'List linked children', response: { 200: createListSchema(childSchema) } },
} satisfies Route;

export const linkChildRoute = {
  method: 'POST',
  url: '/children',
  schema: {
    summary: 'Link a child by card number and birth date',
    body: cardCredentialsSchema,
    response: { 201: linkResultSchema },
  },
} satisfies Route;

export const updateChildSettingsRoute = {
  method: 'PATCH',
  url: '/children/:id',
  schema: {
    summary: "Change the caller's threshold and toggles for a child",
    params: idParamsSchema,
    body: childSettingsPatchSchema,
    response: { 200: childSchema },
  },
} satisfies Route;

export const unlinkChildRoute = {
  method: 'DELETE',
  url: '/children/:id',
  schema: {
    summary: 'Unlink a child from the caller',
    params: idParamsSchema,
    response: NO_CONTENT,
  },
} satisfies Route;

export const schoolRecordSchema = z.object({
  id: identifierSchema,
  name: nameSchema,
  timeZone: timeZoneSchema,
});
export type SchoolRecord = z.infer<typeof schoolRecordSchema>;

export const childRecordSchema = z.object({
  id: identifierSchema,
  cardNumber: cardNumberSchema,
  firstName: nameSchema,
  lastName: shortTextSchema,
  birthDate: dateSchema,
  schoolId: identifierSchema,
  className: shortTextSchema,
  openingBalances: z.object({ wallet: signedKopecksSchema, transport: signedKopecksSchema }),
  /** A transaction before this instant is history, which `openingBalances` already include. */
  openingBalancesAt: instantSchema.nullish(),
  /** From when a `cardNumber` that another child had is this child's. */
  cardIssuedAt: instantSchema.nullish(),
  leftAt: dateSchema.nullish(),
});
export type ChildRecord = z.infer<typeof childRecordSchema>;

const linkRevocationSchema = z.object({
  childId: identifierSchema,
  phone: shortTextSchema
    .refine((text) => normalizePhone(text) !== null, 'must be a mobile phone number')
    .overwrite((text) => normalizePhone(text) ?? text),
});

export const linkRevocationRecordSchema = allowDeletion(linkRevocationSchema, linkRevocationSchema);
export type LinkRevocationRecord = z.infer<typeof linkRevocationRecordSchema>;
