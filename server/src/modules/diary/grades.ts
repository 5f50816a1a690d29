import { groupGradesBySubject, type Grade, type GradeList } from '@balam/contract/diary';
import { sum } from 'es-toolkit';

/** A digit from 1 to 5 with optional plus or minus signs. A minus can be typed as any dash. */
const GRADE_PATTERN = /^\s*[1-5][\s+\u2010-\u2015\u2212-]*$/;

const subjectCollator = new Intl.Collator('ru');

/** Returns the grades in `mark`: one for `5-`, two for `5/4`, and none for `н` or the score `4/10`. */
function parseMark(mark: Grade['value']): number[] {
  const parts = String(mark)
    .split('/')
    .filter((part) => /\d/.test(part));
  return parts.every((part) => GRADE_PATTERN.test(part))
    ? parts.map((part) => Number.parseInt(part, 10))
    : [];
}

/** Multiplies before dividing, so that an exact half such as 4.35 is not lost to floating point. */
function calculateGradeAverage(grades: Grade[]): number | null {
  const values = grades.flatMap((grade) => parseMark(grade.value));
  return values.length === 0 ? null : Math.round((sum(values) * 10) / values.length) / 10;
}

export function buildGradeList(grades: Grade[]): GradeList {
  const averages = [...groupGradesBySubject(grades)]
    .map(([subject, subjectGrades]) => ({ subject, average: calculateGradeAverage(subjectGrades) }))
    .sort((left, right) => subjectCollator.compare(left.subject, right.subject));
  return { items: grades, averages };
}
