import type { Grade, GradeList } from '@balam/contract/diary';
import { sum, uniq } from 'es-toolkit';

const subjectCollator = new Intl.Collator('ru');

/** Multiplies before dividing, so that an exact half such as 4.35 is not lost to floating point. */
function calculateGradeAverage(grades: Grade[]): number | null {
  const values = grades.map((grade) => grade.value).filter((value) => typeof value === 'number');
  return values.length === 0 ? null : Math.round((sum(values) * 10) / values.length) / 10;
}

export function buildGradeList(grades: Grade[]): GradeList {
  const subjects = uniq(grades.map((grade) => grade.subject)).sort((left, right) =>
    subjectCollator.compare(left, right),
  );
  return {
    items: grades,
    averages: subjects.map((subject) => ({
      subject,
      average: calculateGradeAverage(grades.filter((grade) => grade.subject === subject)),
    })),
  };
}
