import { expect } from 'vitest';
import { buildInstant, STORY } from '../../../../tests/support/records.ts';
import { it as baseIt } from '../../../../tests/support/server/fixtures.ts';

const it = baseIt.extend('stories', { auto: true }, ({ server }) =>
  server.postFeed(
    'stories',
    Object.entries({ old: '09:00', new: '12:00', scheduled: '18:00' }).map(([id, time]) => ({
      ...STORY,
      id,
      publishedAt: buildInstant(time),
    })),
  ),
);

it('lists published stories newest first', async ({ parent }) => {
  expect((await parent.getBody('/stories')).items).toMatchObject([
    { id: 'new', pages: STORY.pages },
    { id: 'old' },
  ]);
});

it('puts a seen story last for that parent only', async ({ parent, otherParent }) => {
  await parent.put('/stories/new/seen');

  expect((await parent.getBody('/stories')).items).toMatchObject([
    { id: 'old' },
    { id: 'new', isSeen: true },
  ]);
  expect((await otherParent.getBody('/stories')).items[0]).toMatchObject({
    id: 'new',
    isSeen: false,
  });
});

it('returns 404 for marking an unpublished story', async ({ parent }) => {
  expect((await parent.put('/stories/scheduled/seen')).status).toBe(404);
});
