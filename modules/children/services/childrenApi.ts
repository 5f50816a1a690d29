import {
  linkChildRoute,
  listChildrenRoute,
  type CardCredentials,
  type Child,
  type LinkResult,
} from '@balam/contract/children';
import type { List } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const childrenApi = api.injectEndpoints({
  endpoints: (builder) => ({
    listChildren: builder.query<List<Child>, void>({
      query: () => buildRequest(listChildrenRoute, {}),
      providesTags: ['Children', 'Money'],
    }),
    linkChild: builder.mutation<LinkResult, CardCredentials>({
      query: (body) => buildRequest(linkChildRoute, { body }),
      invalidatesTags: ['Children'],
    }),
  }),
});

export const { useListChildrenQuery, useLinkChildMutation } = childrenApi;
