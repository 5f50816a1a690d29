import { getSummaryRoute, type Summary } from '@balam/contract/summary';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const { useGetSummaryQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    getSummary: builder.query<Summary, string>({
      query: (childId) => buildRequest(getSummaryRoute, { params: { id: childId } }),
      providesTags: ['Money'],
    }),
  }),
});
