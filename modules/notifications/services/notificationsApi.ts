import {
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
    // Separate from the list, so that refreshing the bell does not refetch every loaded page.
    getUnreadCount: builder.query<number, void>({
      query: () => buildRequest(listNotificationsRoute, { querystring: {} }),
      transformResponse: (page: InboxPage) => page.unreadCount,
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
