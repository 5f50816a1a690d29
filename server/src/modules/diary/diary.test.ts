import { expect } from 'vitest';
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
  [4.4, [...Array(7).fill(5), ...Array(13).fill(4)]],
])('gives an average of %s for the marks %j', async ([average, values], { server, parent }) => {
  await server.postFeed('grades', buildGradeRecords(values));

  expect((await getToday(parent, 'grades')).averages).toEqual([
    { subject: GRADE.subject, average },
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
