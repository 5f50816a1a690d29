import type { DateRange } from '@balam/contract/dateRange';
import {
  listGradesRoute,
  listHomeworkRoute,
  listLessonsRoute,
  type GradeList,
  type Homework,
  type Lesson,
} from '@balam/contract/diary';
import type { List } from '@balam/contract/route';
import { api } from '@/common/services/api';
import { buildRequest } from '@/common/services/apiRequest';

export interface DiaryQuery {
  childId: string;
  range: DateRange;
}

export const { useListGradesQuery, useListLessonsQuery, useListHomeworkQuery } =
  api.injectEndpoints({
    endpoints: (builder) => ({
      listGrades: builder.query<GradeList, DiaryQuery>({
        query: ({ childId, range }) =>
          buildRequest(listGradesRoute, { params: { id: childId }, querystring: range }),
        providesTags: ['Diary'],
      }),
      listLessons: builder.query<List<Lesson>, DiaryQuery>({
        query: ({ childId, range }) =>
          buildRequest(listLessonsRoute, { params: { id: childId }, querystring: range }),
        providesTags: ['Diary'],
      }),
      listHomework: builder.query<List<Homework>, DiaryQuery>({
        query: ({ childId, range }) =>
          buildRequest(listHomeworkRoute, { params: { id: childId }, querystring: range }),
        providesTags: ['Diary'],
      }),
    }),
  });
