import {
  allowMenuItemRoute,
  banMenuItemRoute,
  getMenuRoute,
  type MenuItem,
} from '@balam/contract/foodBans';
import type { List } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const { useGetMenuQuery, useSetBanMutation } = api.injectEndpoints({
  endpoints: (builder) => ({
    getMenu: builder.query<List<MenuItem>, string>({
      query: (childId) => buildRequest(getMenuRoute, { params: { id: childId } }),
      providesTags: ['Menu'],
    }),
    setBan: builder.mutation<void, { childId: string; menuItemId: string; isBanned: boolean }>({
      query: ({ childId, menuItemId, isBanned }) =>
        buildRequest(isBanned ? banMenuItemRoute : allowMenuItemRoute, {
          params: { id: childId, menuItemId },
        }),
      invalidatesTags: ['Menu'],
    }),
  }),
});
