import type { Page } from '@balam/contract/route';
import { getSpendingRoute, type Spending } from '@balam/contract/spending';
import {
  getTransactionRoute,
  listTransactionsRoute,
  type Transaction,
  type TransactionKind,
} from '@balam/contract/transactions';
import { api, CURSOR_PAGINATION, type Cursor } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

interface ChildMonth {
  childId: string;
  month: string;
}

export const { useGetSpendingQuery, useGetTransactionQuery, useListTransactionsInfiniteQuery } =
  api.injectEndpoints({
    endpoints: (builder) => ({
      getSpending: builder.query<Spending, ChildMonth>({
        query: ({ childId, month }) =>
          buildRequest(getSpendingRoute, { params: { id: childId }, querystring: { month } }),
        providesTags: ['Money'],
      }),
      getTransaction: builder.query<Transaction, { childId: string; transactionId: string }>({
        query: ({ childId, transactionId }) =>
          buildRequest(getTransactionRoute, { params: { id: childId, transactionId } }),
      }),
      listTransactions: builder.infiniteQuery<
        Page<Transaction>,
        ChildMonth & { kind: TransactionKind },
        Cursor
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: { childId, month, kind }, pageParam }) =>
          buildRequest(listTransactionsRoute, {
            params: { id: childId },
            querystring: { month, kind, cursor: pageParam ?? undefined },
          }),
        providesTags: ['Money'],
      }),
    }),
  });
