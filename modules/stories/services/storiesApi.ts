import type { List } from '@balam/contract/route';
import { listStoriesRoute, markStorySeenRoute, type Story } from '@balam/contract/stories';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const { useListStoriesQuery, useMarkStorySeenMutation } = api.injectEndpoints({
  endpoints: (builder) => ({
    listStories: builder.query<List<Story>, void>({
      query: () => buildRequest(listStoriesRoute, {}),
      providesTags: ['Stories'],
    }),
    markStorySeen: builder.mutation<void, string>({
      query: (id) => buildRequest(markStorySeenRoute, { params: { id } }),
      invalidatesTags: ['Stories'],
    }),
  }),
});
