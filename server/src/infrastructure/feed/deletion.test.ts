import { describe, expect } from 'vitest';
import {
  buildPurchaseRecord,
  CHILD,
  CLUB,
  LOAN,
  MENU_ITEM,
  SCHOOL,
  STORY,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

it.for([
  ['schools', SCHOOL],
  ['children', CHILD],
  ['transactions', buildPurchaseRecord()],
  ['payments', { topUpId: 'top-up-1' }],
  ['bookings', { id: 'booking-1' }],
])('rejects a deletion in %s', async ([stream, record], { server }) => {
  const { rejections } = await server.postFeed(stream, { ...record, deleted: true });

  expect(rejections).toMatchObject([
    { code: 'INVALID_RECORD', message: expect.stringMatching(/^deleted must be false/) },
  ]);
});

it('rejects a deletion flag that is not a boolean', async ({ server }) => {
  const { rejections } = await server.postFeed('stories', { ...STORY, deleted: 'true' });

  expect(rejections).toMatchObject([{ message: expect.stringMatching(/^deleted must/) }]);
});

describe.for([
  { stream: 'library-loans', record: LOAN, url: `${CHILD_URL}/library-loans` },
  { stream: 'menu-items', record: MENU_ITEM, url: `${CHILD_URL}/menu` },
  { stream: 'clubs', record: CLUB, url: '/clubs' },
  { stream: 'stories', record: STORY, url: '/stories' },
])('$stream', ({ stream, record, url }) => {
  const deletion = { id: record.id, schoolId: record.schoolId, deleted: true };

  it('removes only the record with the key', async ({ server, parent }) => {
    await server.postFeed(stream, [record, { ...record, id: 'other' }]);

    await server.postFeed(stream, deletion);

    expect((await parent.getBody(url)).items).toMatchObject([{ id: 'other' }]);
  });

  it('counts the deletion of an unknown or deleted record as a duplicate', async ({ server }) => {
    const result = await server.postFeed(stream, [deletion, record, deletion, deletion]);

    expect(result).toEqual({ acceptedCount: 2, duplicateCount: 2, rejections: [] });
  });

  it('restores a record that is sent again after its deletion', async ({ server, parent }) => {
    await server.postFeed(stream, [record, deletion]);

    await server.postFeed(stream, record);

    expect((await parent.getBody(url)).items).toMatchObject([{ id: record.id }]);
  });
});

it('removes a story that a parent has seen', async ({ server, parent }) => {
  await server.postFeed('stories', STORY);
  await parent.put(`/stories/${STORY.id}/seen`);

  await server.postFeed('stories', { id: STORY.id, deleted: true });

  expect((await parent.getBody('/stories')).items).toEqual([]);
});
