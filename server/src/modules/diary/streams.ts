import { gradeRecordSchema, homeworkRecordSchema, lessonRecordSchema } from '@balam/contract/diary';
import { NO_LESSON_INDEX } from '../../infrastructure/database/tables/diary.ts';
import { createUpsertStream } from '../../infrastructure/feed/upsertStream.ts';

const CHILD_REFERENCE = { column: 'childId', table: 'children' } as const;

export const gradesStream = createUpsertStream({
  name: 'grades',
  recordSchema: gradeRecordSchema,
  table: 'grades',
  keyColumns: ['id'],
  reference: CHILD_REFERENCE,
  deletion: 'removeRow',
  buildRow: (record) => ({ ...record, value: String(record.value) }),
});

export const lessonsStream = createUpsertStream({
  name: 'lessons',
  recordSchema: lessonRecordSchema,
  table: 'lessons',
  keyColumns: ['childId', 'date', 'index'],
  reference: CHILD_REFERENCE,
  deletion: 'removeRow',
  buildRow: (record) => record,
});

export const homeworkStream = createUpsertStream({
  name: 'homework',
  recordSchema: homeworkRecordSchema.transform((record) => ({
    ...record,
    lessonIndex: record.lessonIndex ?? NO_LESSON_INDEX,
  })),
  table: 'homework',
  keyColumns: ['childId', 'date', 'lessonIndex', 'subject'],
  caseInsensitiveColumn: 'subject',
  reference: CHILD_REFERENCE,
  deletion: 'removeRow',
  buildRow: (record) => record,
});
