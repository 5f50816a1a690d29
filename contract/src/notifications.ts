import { z } from 'zod';
import { MAX_PUSH_TOKEN_LENGTH, MAX_READ_NOTIFICATION_COUNT } from './limits.ts';
import { accountKindSchema, identifierSchema, instantSchema } from './primitives.ts';
import { createPageSchema, cursorQuerySchema, NO_CONTENT, type Route } from './route.ts';
import { transactionTypeSchema } from './transactions.ts';

/** The Android notification channel that the app creates and the server addresses. */
export const ANDROID_CHANNEL_ID = 'default';

/** What a push carries besides its text. `id` is the id of its inbox item. */
export const pushDataSchema = z.object({
  id: z.string(),
  type: z.enum([
    'entry',
    'exit',
    'missedEntry',
    'spend',
    'lowBalance',
    'libraryDue',
    'topup',
    'parentLinked',
  ]),
  childId: z.string(),
  occurredAt: instantSchema,
  transactionId: z.string().nullable(),
  transactionType: transactionTypeSchema.nullable(),
  accountKind: accountKindSchema.nullable(),
  isFailedTopUp: z.boolean(),
});
export type PushData = z.infer<typeof pushDataSchema>;
export type NotificationType = PushData['type'];

/** A phone can hold a push from a server of any version, with an unknown type or fewer fields. */
export const receivedPushDataSchema = pushDataSchema
  .pick({ occurredAt: true, transactionId: true, accountKind: true, isFailedTopUp: true })
  .partial()
  .extend({
    id: z.string(),
    type: z.string(),
    childId: z.string(),
    transactionType: z.string().nullish(),
  });
export type ReceivedPushData = z.infer<typeof receivedPushDataSchema>;

const notificationSchema = pushDataSchema.extend({
  title: z.string(),
  detail: z.string(),
  /** The title, the event's time and the detail as one text. */
  text: z.string(),
  createdAt: instantSchema,
  read: z.boolean(),
});
export type InboxItem = z.infer<typeof notificationSchema>;

/** The count stops here, so that its cost does not grow with the inbox. */
export const MAX_UNREAD_COUNT = 1000;

const inboxPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int().max(MAX_UNREAD_COUNT),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const pushPlatformSchema = z.enum(['ios', 'android']);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

const deviceTokenSchema = z.object({
  platform: pushPlatformSchema,
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'must be printable ASCII'),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const listNotificationsRoute = {
  method: 'GET',
  url: '/notifications',
  schema: {
    summary: 'List the inbox, newest first',
    querystring: cursorQuerySchema,
    response: { 200: inboxPageSchema },
  },
} satisfies Route;

export const getUnreadCountRoute = {
  method: 'GET',
  url: '/notifications/unread-count',
  schema: {
    summary: 'Count unread inbox items',
    response: { 200: inboxPageSchema.pick({ unreadCount: true }) },
  },
} satisfies Route;

export const markNotificationsReadRoute = {
  method: 'POST',
  url: '/notifications/read',
  schema: {
    summary: 'Mark inbox items as read',
    body: z.object({ ids: z.array(identifierSchema).max(MAX_READ_NOTIFICATION_COUNT) }),
    response: NO_CONTENT,
  },
} satisfies Route;

export const markInboxReadRoute = {
  method: 'POST',
  url: '/notifications/read-all',
  schema: {
    summary: 'Mark an inbox item and all older ones as read',
    body: z.object({ newestId: identifierSchema }),
    response: NO_CONTENT,
  },
} satisfies Route;

export const registerPushTokenRoute = {
  method: 'PUT',
  url: '/me/push-token',
  schema: {
    summary: "Send pushes to this session's device",
    body: deviceTokenSchema,
    response: NO_CONTENT,
  },
} satisfies Route;
