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
import type { AppThunk } from '@/common/services/thunks';
import { removeChildData } from './childRemoval';

/** Shows a saved child at once, without waiting for the refetch. */
function saveCachedChild(savedChild: Child): AppThunk<unknown> {
  return childrenApi.util.updateQueryData('listChildren', undefined, ({ items }) => {
    const index = items.findIndex(({ id }) => id === savedChild.id);
    if (index === -1) items.push(savedChild);
    else items[index] = savedChild;
  });
}

export const childrenApi = api.injectEndpoints({
  endpoints: (builder) => ({
    listChildren: builder.query<List<Child>, void>({
      query: () => buildRequest(listChildrenRoute, {}),
      providesTags: ['Children', 'Attendance', 'Money'],
      // A child can also be removed on another phone or by the operator.
      async onQueryStarted(_, lifecycle) {
        const previousIds = lifecycle.getCacheEntry().data?.items.map(({ id }) => id) ?? [];
        const result = await lifecycle.queryFulfilled.catch(() => null);
        if (!result) return;
        const currentIds = result.data.items.map(({ id }) => id);
        const removedIds = previousIds.filter((id) => !currentIds.includes(id));
        if (removedIds.length > 0) await lifecycle.dispatch(removeChildData(removedIds));
      },
    }),
    linkChild: builder.mutation<LinkResult, CardCredentials>({
      query: (body) => buildRequest(linkChildRoute, { body }),
      invalidatesTags: ['Children'],
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(saveCachedChild(result.data.child));
      },
    }),
    updateChildSettings: builder.mutation<Child, ChildSettingsPatch & { childId: string }>({
      query: ({ childId, ...body }) =>
        buildRequest(updateChildSettingsRoute, { params: { id: childId }, body }),
      invalidatesTags: ['Children'],
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(saveCachedChild(result.data));
      },
    }),
    unlinkChild: builder.mutation<void, string>({
      query: (id) => buildRequest(unlinkChildRoute, { params: { id } }),
      // After a success, `removeChildData` reloads the list.
      invalidatesTags: (_, error) => (error ? ['Children'] : []),
      async onQueryStarted(childId, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) await dispatch(removeChildData([childId]));
      },
    }),
  }),
});

/** Fetches the children now, whether or not a screen shows them. */
export function reloadChildren(): AppThunk<Promise<{ data?: List<Child>; error?: unknown }>> {
  return childrenApi.endpoints.listChildren.initiate(undefined, {
    subscribe: false,
    forceRefetch: true,
  });
}

export const {
  useListChildrenQuery,
  useLinkChildMutation,
  useUpdateChildSettingsMutation,
  useUnlinkChildMutation,
} = childrenApi;
