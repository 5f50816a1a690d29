import {
  cancelAbsenceRoute,
  getAttendanceRoute,
  planAbsenceRoute,
  type AttendanceMonth,
} from '@balam/contract/attendance';
import type { DateRange } from '@balam/contract/dateRange';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const { useGetAttendanceQuery, usePlanAbsenceMutation, useCancelAbsenceMutation } =
  api.injectEndpoints({
    endpoints: (builder) => ({
      getAttendance: builder.query<AttendanceMonth, { childId: string; month: string }>({
        query: ({ childId, month }) =>
          buildRequest(getAttendanceRoute, { params: { id: childId }, querystring: { month } }),
        providesTags: ['Attendance'],
      }),
      planAbsence: builder.mutation<void, { childId: string; range: DateRange }>({
        query: ({ childId, range }) =>
          buildRequest(planAbsenceRoute, { params: { id: childId }, body: range }),
        invalidatesTags: ['Attendance'],
      }),
      cancelAbsence: builder.mutation<void, { childId: string; range: DateRange }>({
        query: ({ childId, range }) =>
          buildRequest(cancelAbsenceRoute, { params: { id: childId }, querystring: range }),
        invalidatesTags: ['Attendance'],
      }),
    }),
  });
