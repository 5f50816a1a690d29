import { z } from 'zod';
import { allowDeletion } from './feed.ts';
import { MAX_STORY_PAGE_COUNT, PAGE_SIZE } from './limits.ts';
import {
  identifierSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  urlSchema,
} from './primitives.ts';
import { createListSchema, idParamsSchema, NO_CONTENT, type Route } from './route.ts';

const storyFieldsSchema = z.object({
  id: identifierSchema,
  title: nameSchema,
  coverUrl: urlSchema,
  pages: z
    .array(z.object({ imageUrl: urlSchema, text: longTextSchema }))
    .min(1)
    .max(MAX_STORY_PAGE_COUNT),
  publishedAt: instantSchema,
});
export type StoryRecord = z.infer<typeof storyFieldsSchema>;

const storySchema = storyFieldsSchema.extend({ isSeen: z.boolean() });
export type Story = z.infer<typeof storySchema>;

export const listStoriesRoute = {
  method: 'GET',
  url: '/stories',
  schema: {
    summary: `List the ${PAGE_SIZE} newest published stories, unseen first`,
    response: { 200: createListSchema(storySchema) },
  },
} satisfies Route;

export const markStorySeenRoute = {
  method: 'PUT',
  url: '/stories/:id/seen',
  schema: { summary: 'Mark a story as seen', params: idParamsSchema, response: NO_CONTENT },
} satisfies Route;

export const storyRecordSchema = allowDeletion(
  storyFieldsSchema,
  storyFieldsSchema.pick({ id: true }),
);
