import { getAttendanceRoute, type AttendanceMonth } from '@balam/contract/attendance';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export const { useGetAttendanceQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    getAttendance: builder.query<AttendanceMonth, { childId: string; month: string }>({
      query: ({ childId, month }) =>
        buildRequest(getAttendanceRoute, { params: { id: childId }, querystring: { month } }),
      providesTags: ['Attendance'],
    }),
  }),
});
