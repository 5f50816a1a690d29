import { requestCodeRoute, verifyCodeRoute, type SignInResult } from '@balam/contract/auth';
import type { RouteResponse } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const { useRequestCodeMutation, useVerifyCodeMutation } = api.injectEndpoints({
  endpoints: (builder) => ({
    requestCode: builder.mutation<RouteResponse<typeof requestCodeRoute>, string>({
      query: (phone) => buildRequest(requestCodeRoute, { body: { phone } }),
    }),
    verifyCode: builder.mutation<SignInResult, { phone: string; code: string }>({
      query: (body) => buildRequest(verifyCodeRoute, { body }),
    }),
  }),
});
