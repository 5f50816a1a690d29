import {
  linkChildRoute,
  listChildrenRoute,
  unlinkChildRoute,
  updateChildSettingsRoute,
  type CardCredentials,
  type Child,
  type ChildSettingsPatch,
  type LinkResult,
} from '@balam/contract/children';
import type { List } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';
import { clearCachedData } from '@/common/services/cacheSync';
import type { AppThunk } from '@/common/services/thunks';

function replaceCachedChild(savedChild: Child): AppThunk<unknown> {
  return childrenApi.util.updateQueryData('listChildren', undefined, ({ items }) => ({
    items: items.map((child) => (child.id === savedChild.id ? savedChild : child)),
  }));
}

export const childrenApi = api.injectEndpoints({
  endpoints: (builder) => ({
    listChildren: builder.query<List<Child>, void>({
      query: () => buildRequest(listChildrenRoute, {}),
      providesTags: ['Children', 'Attendance', 'Money'],
      // A child can be removed here, on another phone or by the operator; delete its cached data.
      async onQueryStarted(_, lifecycle) {
        const previousChildren = lifecycle.getCacheEntry().data?.items ?? [];
        const result = await lifecycle.queryFulfilled.catch(() => null);
        const currentIds = result?.data.items.map((child) => child.id);
        if (currentIds && previousChildren.some(({ id }) => !currentIds.includes(id))) {
          await lifecycle.dispatch(clearCachedData());
        }
      },
    }),
    linkChild: builder.mutation<LinkResult, CardCredentials>({
      query: (body) => buildRequest(linkChildRoute, { body }),
      invalidatesTags: ['Children'],
    }),
    updateChildSettings: builder.mutation<Child, ChildSettingsPatch & { childId: string }>({
      query: ({ childId, ...body }) =>
        buildRequest(updateChildSettingsRoute, { params: { id: childId }, body }),
      invalidatesTags: ['Children'],
      // Shows the saved change at once, without waiting for the refetch.
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(replaceCachedChild(result.data));
      },
    }),
    unlinkChild: builder.mutation<void, string>({
      query: (id) => buildRequest(unlinkChildRoute, { params: { id } }),
      invalidatesTags: ['Children'],
    }),
  }),
});

export const {
  useListChildrenQuery,
  useLinkChildMutation,
  useUpdateChildSettingsMutation,
  useUnlinkChildMutation,
} = childrenApi;
