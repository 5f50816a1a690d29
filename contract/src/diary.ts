import { z } from 'zod';
import { createDateRangeSchema } from './dateRange.ts';
import { allowDeletion, optionalTextSchema } from './feed.ts';
import { groupIntoMap } from './grouping.ts';
import { foldLetterCase } from './letterCase.ts';
import { MAX_LESSON_INDEX, MAX_MARK_LENGTH, MAX_RANGE_DAY_COUNT } from './limits.ts';
import {
  dateSchema,
  identifierSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  textSchema,
  timeSchema,
} from './primitives.ts';
import { createListSchema, idParamsSchema, type Route } from './route.ts';

const MARK_REQUIREMENT = `must be 1 to 5 or a non-numeric mark of up to ${MAX_MARK_LENGTH} characters`;

function isValidMark(value: number | string): boolean {
  const text = String(value);
  const isNumeric = !Number.isNaN(Number(text.replace(',', '.')));
  return isNumeric ? /^[1-5]$/.test(text) : text.length <= MAX_MARK_LENGTH;
}

const lessonIndexSchema = z.int().min(0).max(MAX_LESSON_INDEX);

const gradeSchema = z.object({
  id: identifierSchema,
  childId: identifierSchema,
  subject: nameSchema,
  /** In a response, a plain grade is a number, and any other mark, such as `5-` or `н`, a string. */
  value: z.union([z.number(), textSchema], MARK_REQUIREMENT).refine(isValidMark, MARK_REQUIREMENT),
  date: dateSchema,
  workType: shortTextSchema,
});
export type Grade = z.infer<typeof gradeSchema>;

/** Groups `grades` under the first spelling of each subject, whose letter case is ignored. */
export function groupGradesBySubject(grades: Grade[]): Map<string, Grade[]> {
  const groups = groupIntoMap(grades, ({ subject }) => foldLetterCase(subject));
  return new Map([...groups.values()].map((group) => [group[0].subject, group]));
}

const lessonSchema = z.object({
  childId: identifierSchema,
  date: dateSchema,
  index: lessonIndexSchema,
  subject: nameSchema,
  start: timeSchema,
  end: timeSchema,
  room: shortTextSchema,
});
export type Lesson = z.infer<typeof lessonSchema>;

const homeworkSchema = z.object({
  childId: identifierSchema,
  date: dateSchema,
  subject: nameSchema,
  lessonIndex: lessonIndexSchema.nullish(),
  text: longTextSchema,
});
export type Homework = z.infer<typeof homeworkSchema>;

const gradeListSchema = createListSchema(gradeSchema).extend({
  averages: z.array(z.object({ subject: z.string(), average: z.number().nullable() })),
});
export type GradeList = z.infer<typeof gradeListSchema>;

const rangeRequest = {
  params: idParamsSchema,
  querystring: createDateRangeSchema(MAX_RANGE_DAY_COUNT),
};

export const listGradesRoute = {
  method: 'GET',
  url: '/children/:id/grades',
  schema: {
    ...rangeRequest,
    summary: 'List grades with averages by subject',
    response: { 200: gradeListSchema },
  },
} satisfies Route;

export const listLessonsRoute = {
  method: 'GET',
  url: '/children/:id/lessons',
  schema: {
    ...rangeRequest,
    summary: 'List lessons',
    response: { 200: createListSchema(lessonSchema) },
  },
} satisfies Route;

export const listHomeworkRoute = {
  method: 'GET',
  url: '/children/:id/homework',
  schema: {
    ...rangeRequest,
    summary: 'List homework',
    response: { 200: createListSchema(homeworkSchema) },
  },
} satisfies Route;

export const gradeRecordSchema = allowDeletion(
  gradeSchema.extend({ workType: optionalTextSchema }),
  gradeSchema.pick({ id: true }),
);

export const lessonRecordSchema = allowDeletion(
  lessonSchema.extend({ room: optionalTextSchema }),
  lessonSchema.pick({ childId: true, date: true, index: true }),
);

export const homeworkRecordSchema = allowDeletion(
  homeworkSchema,
  homeworkSchema.omit({ text: true }),
);
