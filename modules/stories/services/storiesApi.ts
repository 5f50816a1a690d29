import type { List } from '@balam/contract/route';
import { listStoriesRoute, markStorySeenRoute, type Story } from '@balam/contract/stories';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';
import type { ReadKind } from '@/common/services/readQueue';

const storiesApi = api.injectEndpoints({
  endpoints: (builder) => ({
    listStories: builder.query<List<Story>, void>({
      query: () => buildRequest(listStoriesRoute, {}),
      providesTags: ['Stories'],
    }),
  }),
});

export const { useListStoriesQuery } = storiesApi;

export const STORY_READS: ReadKind = {
  name: 'story',
  tag: 'Stories',
  buildReadRequest: (id) => buildRequest(markStorySeenRoute, { params: { id } }),
  markCachedItem: (id) =>
    storiesApi.util.updateQueryData('listStories', undefined, ({ items }) => {
      const story = items.find((item) => item.id === id);
      if (story) story.isSeen = true;
    }),
};
