import {
  getUnreadCountRoute,
  listNotificationsRoute,
  markInboxReadRoute,
  markNotificationsReadRoute,
  registerPushTokenRoute,
  type DeviceToken,
  type InboxItem,
  type InboxPage,
} from '@balam/contract/notifications';
import { api, CURSOR_PAGINATION, type Cursor } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';
import { queueRead, type ReadKind } from '@/common/services/readQueue';
import type { AppThunk } from '@/common/services/thunks';

const notificationsApi = api.injectEndpoints({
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
    markInboxRead: builder.mutation<void, string>({
      query: (newestId) => buildRequest(markInboxReadRoute, { body: { newestId } }),
      invalidatesTags: ['Notifications'],
    }),
    registerPushToken: builder.mutation<void, DeviceToken>({
      query: (body) => buildRequest(registerPushTokenRoute, { body }),
    }),
  }),
});

export const {
  useGetUnreadCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkInboxReadMutation,
  useRegisterPushTokenMutation,
} = notificationsApi;

const { updateQueryData } = notificationsApi.util;

function findInboxItem(pages: InboxPage[], id: string): InboxItem | undefined {
  return pages.flatMap((page) => page.items).find((item) => item.id === id);
}

export const NOTIFICATION_READS: ReadKind = {
  name: 'notification',
  tag: 'Notifications',
  buildReadRequest: (id) => buildRequest(markNotificationsReadRoute, { body: { ids: [id] } }),
  markCachedItem: (id) =>
    updateQueryData('listNotifications', undefined, ({ pages }) => {
      const item = findInboxItem(pages, id);
      if (item) item.read = true;
    }),
};

/** Also lowers the bell's count at once, when the item is known to have been unread. */
export function markNotificationRead(id: string): AppThunk {
  return (dispatch, getState) => {
    const { data } = notificationsApi.endpoints.listNotifications.select()(getState());
    if (findInboxItem(data?.pages ?? [], id)?.read === false) {
      dispatch(updateQueryData('getUnreadCount', undefined, (count) => Math.max(count - 1, 0)));
    }
    return dispatch(queueRead(NOTIFICATION_READS, id));
  };
}
