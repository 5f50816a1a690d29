import {
  cancelBookingRoute,
  createBookingRoute,
  listBookingsRoute,
  type Booking,
  type NewBooking,
} from '@balam/contract/bookings';
import {
  getClubRoute,
  listClubsRoute,
  type Club,
  type ClubDetail,
  type ClubFilter,
} from '@balam/contract/clubs';
import type { List } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const {
  useListClubsQuery,
  useGetClubQuery,
  useListBookingsQuery,
  useCreateBookingMutation,
  useCancelBookingMutation,
} = api.injectEndpoints({
  endpoints: (builder) => ({
    listClubs: builder.query<List<Club>, ClubFilter>({
      query: (querystring) => buildRequest(listClubsRoute, { querystring }),
      providesTags: ['Clubs'],
    }),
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
