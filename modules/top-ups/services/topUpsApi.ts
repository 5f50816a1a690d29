import {
  createTopUpRoute,
  dismissTopUpRoute,
  getTopUpRoute,
  type TopUp,
  type TopUpRequest,
} from '@balam/contract/topUps';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const topUpsApi = api.injectEndpoints({
  endpoints: (builder) => ({
    createTopUp: builder.mutation<TopUp, TopUpRequest & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...body }) =>
        buildRequest(createTopUpRoute, { body, headers: { 'idempotency-key': idempotencyKey } }),
      invalidatesTags: ['Money'],
    }),
    getTopUp: builder.query<TopUp, string>({
      query: (id) => buildRequest(getTopUpRoute, { params: { id } }),
    }),
    dismissTopUp: builder.mutation<void, string>({
      query: (id) => buildRequest(dismissTopUpRoute, { params: { id } }),
      invalidatesTags: ['Money'],
    }),
  }),
});

export const { useCreateTopUpMutation, useDismissTopUpMutation, useGetTopUpQuery } = topUpsApi;
