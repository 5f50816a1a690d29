import { listLoansRoute, type LibraryLoan } from '@balam/contract/library';
import type { List } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const { useListLoansQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    listLoans: builder.query<List<LibraryLoan>, string>({
      query: (childId) => buildRequest(listLoansRoute, { params: { id: childId } }),
      providesTags: ['Library'],
    }),
  }),
});
