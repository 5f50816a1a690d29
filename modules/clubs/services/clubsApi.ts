import {
  cancelBookingRoute,
  createBookingRoute,
  listBookingsRoute,
  type Booking,
  type NewBooking,
} from '@balam/contract/bookings';
import { getClubRoute, listClubsRoute, type Club, type ClubDetail } from '@balam/contract/clubs';
import type { List } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';
import type { CatalogCopy } from '../utils/catalogCopy';

export const clubsApi = api.injectEndpoints({
  endpoints: (builder) => ({
    listClubs: builder.query<Club[], void>({
      query: () => buildRequest(listClubsRoute, { querystring: {} }),
      transformResponse: ({ items }: List<Club>) => items,
      providesTags: ['Clubs'],
    }),
    /** A cache entry without a request, which `useClubCatalog` writes. */
    getCatalogCopy: builder.query<CatalogCopy | null, void>({ queryFn: () => ({ data: null }) }),
    getClub: builder.query<ClubDetail, string>({
      query: (id) => buildRequest(getClubRoute, { params: { id } }),
      providesTags: ['Bookings'],
    }),
    listBookings: builder.query<List<Booking>, void>({
      query: () => buildRequest(listBookingsRoute, {}),
      providesTags: ['Bookings'],
    }),
    createBooking: builder.mutation<Booking, NewBooking>({
      query: (body) => buildRequest(createBookingRoute, { body }),
      invalidatesTags: ['Bookings'],
    }),
    cancelBooking: builder.mutation<Booking, string>({
      query: (id) => buildRequest(cancelBookingRoute, { params: { id } }),
      invalidatesTags: ['Bookings'],
    }),
  }),
});

export const {
  useListClubsQuery,
  useGetClubQuery,
  useListBookingsQuery,
  useCreateBookingMutation,
  useCancelBookingMutation,
} = clubsApi;
