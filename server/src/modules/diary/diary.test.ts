import { describe, expect } from 'vitest';
import {
  buildGradeRecords,
  GRADE,
  HOMEWORK,
  LESSON,
  TODAY,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

function getToday(parent, resource) {
  return parent.getBody(`${CHILD_URL}/${resource}?from=${TODAY}&to=${TODAY}`);
}

it.for([
  [4.5, [5, '4', 'н']],
  [null, ['н']],
  [4, ['5-', '5-', '4+', 2]],
  [3.7, ['5/4', 2]],
  [4.5, ['5- / 4+']],
  [4, ['5−', '4–', '3 +']],
  [4, ['4/н', 'н/а']],
  [null, ['4/10', '6+', '4-5', '2 б']],
  [4.4, [...Array(7).fill(5), ...Array(13).fill(4)]],
])('gives an average of %s for the marks %j', async ([average, values], { server, parent }) => {
  await server.postFeed('grades', buildGradeRecords(values));

  expect((await getToday(parent, 'grades')).averages).toEqual([
    { subject: GRADE.subject, average },
  ]);
});

it('returns marks as received', async ({ server, parent }) => {
  await server.postFeed('grades', buildGradeRecords(['5-', '5/4', '4']));

  const { items } = await getToday(parent, 'grades');

  expect(items.map(({ value }) => value)).toEqual(['5-', '5/4', 4]);
});

it('gives one average to subjects that differ only in letter case', async ({ server, parent }) => {
  await server.postFeed('grades', [
    GRADE,
    { ...GRADE, id: 'grade-2', subject: 'МАТЕМАТИКА', value: 2 },
    { ...GRADE, id: 'grade-3', subject: 'биология', value: 4 },
  ]);

  expect((await getToday(parent, 'grades')).averages).toEqual([
    { subject: 'биология', average: 4 },
    { subject: 'Математика', average: 3.5 },
  ]);
});

it.for([0, 6, 4.5, '7', '4,5', '', 'too long mark', null])(
  'rejects the mark %j',
  async (value, { server }) => {
    const { rejections } = await server.postFeed('grades', { ...GRADE, value });

    expect(rejections[0].message).toMatch(/^value must be 1 to 5/);
  },
);

it('moves a grade to its corrected date', async ({ server, parent }) => {
  await server.postFeed('grades', { ...GRADE, date: '2025-03-03' });

  await server.postFeed('grades', GRADE);

  expect(await server.listRows('grades')).toHaveLength(1);
  expect((await getToday(parent, 'grades')).items).toEqual([GRADE]);
});

it.for([
  ['grades', GRADE, { id: GRADE.id }],
  ['lessons', LESSON, { childId: LESSON.childId, date: TODAY, index: 1 }],
  ['homework', HOMEWORK, HOMEWORK],
])('deletes from %s by key', async ([stream, record, key], { server, parent }) => {
  await server.postFeed(stream, record);

  expect(await server.postFeed(stream, { ...key, deleted: true })).toMatchObject({
    acceptedCount: 1,
  });
  expect((await getToday(parent, stream)).items).toEqual([]);
});

it('keeps homework for two lessons of one subject apart', async ({ server, parent }) => {
  await server.postFeed('homework', [HOMEWORK, { ...HOMEWORK, lessonIndex: 3 }]);

  expect((await getToday(parent, 'homework')).items).toMatchObject([
    { lessonIndex: null },
    { lessonIndex: 3 },
  ]);
});

it('replaces homework whose subject differs only in letter case', async ({ server, parent }) => {
  const otherHomework = { ...HOMEWORK, subject: 'Биология' };
  const correction = { ...HOMEWORK, subject: 'математика', text: '№ 413' };
  await server.postFeed('homework', [HOMEWORK, otherHomework]);

  await server.postFeed('homework', correction);

  expect((await getToday(parent, 'homework')).items).toMatchObject([otherHomework, correction]);
});

it('keeps the last spelling of a homework key within one request', async ({ server }) => {
  const correction = { ...HOMEWORK, subject: 'МАТЕМАТИКА' };

  await server.postFeed('homework', [HOMEWORK, correction]);

  expect(await server.listRows('homework')).toMatchObject([correction]);
});

describe('homework that is stored under two spellings of a subject', () => {
  const rows = [HOMEWORK, { ...HOMEWORK, subject: 'математика', text: '№ 413' }].map((row) => ({
    ...row,
    lessonIndex: 1,
  }));

  function storeRows({ database }) {
    return database.insertInto('homework').values(rows).execute();
  }

  it('is listed in full', async ({ server, parent }) => {
    await storeRows(server);

    expect((await getToday(parent, 'homework')).items).toEqual(rows);
  });

  it.for(rows)('is replaced by a repeated record for $subject', async (record, { server }) => {
    await storeRows(server);

    await server.postFeed('homework', record);

    expect(await server.listRows('homework')).toEqual([record]);
  });

  it('is deleted by a record in any spelling', async ({ server }) => {
    await storeRows(server);

    await server.postFeed('homework', { ...rows[0], subject: 'МАТЕМАТИКА', deleted: true });

    expect(await server.listRows('homework')).toEqual([]);
  });
});

it.for([
  ['2025-01-01', '2026-01-01', 200],
  ['2025-01-01', '2026-01-02', 400],
  ['2025-01-02', '2025-01-01', 400],
  ['soon', '2025-01-01', 400],
])('answers the range from %s to %s with %i', async ([from, to, expectedStatus], { parent }) => {
  expect((await parent.get(`${CHILD_URL}/lessons?from=${from}&to=${to}`)).status).toBe(
    expectedStatus,
  );
});
