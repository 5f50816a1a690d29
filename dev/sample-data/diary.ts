import type { Grade, Homework, Lesson } from '@balam/contract/diary';
import type { LoanRecord } from '@balam/contract/library';
import { shiftDate } from '@balam/contract/wallClock';
import { createRandom } from '../random.ts';

const SUBJECTS = [
  'Математика',
  'Русский язык',
  'Татарский язык',
  'Литература',
  'Английский язык',
  'История',
  'Биология',
];
const LESSON_TIMES = [
  ['08:15', '08:55'],
  ['09:00', '09:35'],
  ['09:55', '10:35'],
  ['10:45', '11:25'],
  ['12:40', '13:20'],
] as const;

/** Seeded by child and date, so every run generates the same records. */
export function generateDiaryDay(
  childId: string,
  date: string,
): { lessons: Lesson[]; homework: Homework[]; grades: Grade[] } {
  const random = createRandom(`diary ${childId} ${date}`);
  const lessons = LESSON_TIMES.map(([start, end], index): Lesson => {
    const subjectIndex = (new Date(date).getUTCDay() * 3 + index) % SUBJECTS.length;
    return {
      childId,
      date,
      start,
      end,
      index: index + 1,
      subject: SUBJECTS[subjectIndex] ?? '',
      room: String(21 + subjectIndex),
    };
  });

  return {
    lessons,
    homework: lessons
      .filter(() => random.pickBoolean(0.6))
      .map(({ subject }) => ({
        childId,
        date,
        subject,
        text: `Прочитать § ${random.pickInteger(5, 30)}, выполнить задания ${random.pickInteger(1, 3)} и ${random.pickInteger(4, 8)}`,
      })),
    grades: lessons
      .filter(() => random.pickBoolean(0.3))
      .map(({ subject, index }) => ({
        id: `${childId}-${date}-${index}`,
        childId,
        date,
        subject,
        value: random.pickItem([5, 5, 5, 5, 4, 4, 4, 3, 'н']),
        workType: random.pickItem(['Ответ на уроке', 'Домашняя работа', 'Самостоятельная работа']),
      })),
  };
}

export function generateLoans(childId: string, today: string): LoanRecord[] {
  const books = [
    { title: 'Шүрәле', author: 'Габдулла Тукай', dueAt: shiftDate(today, 6) },
    { title: 'Приключения Тома Сойера', author: 'Марк Твен', dueAt: shiftDate(today, -2) },
  ];
  return books.map((book, index) => ({
    ...book,
    id: `${childId}-loan-${index}`,
    childId,
    issuedAt: shiftDate(book.dueAt, -14),
    returnedAt: null,
  }));
}
