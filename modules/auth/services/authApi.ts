import {
  requestCodeRoute,
  revokeSessionRoute,
  verifyCodeRoute,
  type SignInResult,
} from '@balam/contract/auth';
import {
  deleteAccountRoute,
  updateProfileRoute,
  type Parent,
  type ProfilePatch,
} from '@balam/contract/profile';
import type { RouteResponse } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const authApi = api.injectEndpoints({
  endpoints: (builder) => ({
    requestCode: builder.mutation<RouteResponse<typeof requestCodeRoute>, string>({
      query: (phone) => buildRequest(requestCodeRoute, { body: { phone } }),
    }),
    verifyCode: builder.mutation<SignInResult, { phone: string; code: string }>({
      query: (body) => buildRequest(verifyCodeRoute, { body }),
    }),
    revokeSession: builder.mutation<void, string>({
      query: (refreshToken) => buildRequest(revokeSessionRoute, { body: { refreshToken } }),
    }),
    updateProfile: builder.mutation<Parent, ProfilePatch>({
      query: (body) => buildRequest(updateProfileRoute, { body }),
    }),
    deleteAccount: builder.mutation<void, void>({
      query: () => buildRequest(deleteAccountRoute, {}),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
} = authApi;
