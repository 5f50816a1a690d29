import {
  allowMenuItemRoute,
  banMenuItemRoute,
  getMenuRoute,
  type Ban,
  type MenuItem,
} from '@balam/contract/foodBans';
import type { List } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

const menuApi = api.injectEndpoints({
  endpoints: (builder) => ({
    getMenu: builder.query<List<MenuItem>, string>({
      query: (childId) => buildRequest(getMenuRoute, { params: { id: childId } }),
      providesTags: ['Menu'],
    }),
  }),
});

function buildNewBan(): Ban {
  return {
    isSynced: false,
    appliesAtSchool: true,
    isCreatedByCurrentParent: true,
    createdAt: new Date().toISOString(),
    lastRefusedAt: null,
  };
}

export const { useGetMenuQuery, useSetBanMutation } = menuApi.injectEndpoints({
  endpoints: (builder) => ({
    setBan: builder.mutation<void, { childId: string; menuItemId: string; isBanned: boolean }>({
      query: ({ childId, menuItemId, isBanned }) =>
        buildRequest(isBanned ? banMenuItemRoute : allowMenuItemRoute, {
          params: { id: childId, menuItemId },
        }),
      invalidatesTags: ['Menu'],
      // Shows the saved change at once, without waiting for the refetch.
      async onQueryStarted({ childId, menuItemId, isBanned }, { dispatch, queryFulfilled }) {
        if (!(await queryFulfilled.catch(() => null))) return;
        dispatch(
          menuApi.util.updateQueryData('getMenu', childId, ({ items }) => {
            const item = items.find(({ id }) => id === menuItemId);
            if (!item) return;
            item.ban = isBanned ? buildNewBan() : null;
            item.isUnbanPending = !isBanned;
          }),
        );
      },
    }),
  }),
});
