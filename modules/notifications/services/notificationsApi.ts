import {
  getUnreadCountRoute,
  listNotificationsRoute,
  markInboxReadRoute,
  markNotificationsReadRoute,
  registerPushTokenRoute,
  type DeviceToken,
  type InboxPage,
} from '@balam/contract/notifications';
import { api, CURSOR_PAGINATION, type Cursor } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const {
  useGetUnreadCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationReadMutation,
  useMarkInboxReadMutation,
  useRegisterPushTokenMutation,
} = api.injectEndpoints({
  endpoints: (builder) => ({
    getUnreadCount: builder.query<number, void>({
      query: () => buildRequest(getUnreadCountRoute, {}),
      transformResponse: ({ unreadCount }: Pick<InboxPage, 'unreadCount'>) => unreadCount,
      providesTags: ['Notifications'],
    }),
    listNotifications: builder.infiniteQuery<InboxPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) =>
        buildRequest(listNotificationsRoute, { querystring: { cursor: pageParam ?? undefined } }),
      providesTags: ['Notifications'],
    }),
    markNotificationRead: builder.mutation<void, string>({
      query: (id) => buildRequest(markNotificationsReadRoute, { body: { ids: [id] } }),
      invalidatesTags: ['Notifications'],
    }),
    markInboxRead: builder.mutation<void, string>({
      query: (newestId) => buildRequest(markInboxReadRoute, { body: { newestId } }),
      invalidatesTags: ['Notifications'],
    }),
    registerPushToken: builder.mutation<void, DeviceToken>({
      query: (body) => buildRequest(registerPushTokenRoute, { body }),
    }),
  }),
});
