import { PAGE_SIZE } from '@balam/contract/limits';
import type { Story } from '@balam/contract/stories';
import type { Database } from '../../infrastructure/database/connection.ts';

export async function listNewestStories(
  database: Database,
  parentId: number,
  now: Date,
): Promise<Story[]> {
  const rows = await database
    .selectFrom('stories')
    .leftJoin('storyViews', (join) =>
      join.onRef('storyId', '=', 'stories.id').on('parentId', '=', parentId),
    )
    .selectAll('stories')
    .select('storyId as seenStoryId')
    .where('publishedAt', '<=', now)
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();

  return rows.map(({ pagesJson, publishedAt, seenStoryId, ...story }) => ({
    ...story,
    pages: JSON.parse(pagesJson) as Story['pages'],
    publishedAt: publishedAt.toISOString(),
    isSeen: seenStoryId !== null,
  }));
}

export async function isStoryPublished(
  database: Database,
  storyId: string,
  now: Date,
): Promise<boolean> {
  const story = await database
    .selectFrom('stories')
    .select('id')
    .where('id', '=', storyId)
    .where('publishedAt', '<=', now)
    .executeTakeFirst();
  return story !== undefined;
}
