import type { Grade, Homework, Lesson } from '@balam/contract/diary';

/** Stands for an absent `lessonIndex`, because a key column cannot be null. */
export const NO_LESSON_INDEX = -1;

export interface DiaryTables {
  grades: Omit<Grade, 'value'> & { value: string };
  lessons: Lesson;
  homework: Omit<Homework, 'lessonIndex'> & { lessonIndex: number };
}
