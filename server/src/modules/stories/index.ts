import { storyRecordSchema } from '@balam/contract/stories';
import type { Feature } from '../../infrastructure/feature.ts';
import { createUpsertStream } from '../../infrastructure/feed/upsertStream.ts';
import { registerStoryRoutes } from './routes.ts';

const storiesStream = createUpsertStream({
  name: 'stories',
  recordSchema: storyRecordSchema,
  table: 'stories',
  keyColumns: ['id'],
  deletion: 'removeRow',
  buildRow: ({ pages, publishedAt, ...story }) => ({
    ...story,
    pagesJson: JSON.stringify(pages),
    publishedAt: new Date(publishedAt),
  }),
});

export const storiesFeature: Feature = {
  registerRoutes: registerStoryRoutes,
  feedStreams: [storiesStream],
};
