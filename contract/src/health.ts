import { z } from 'zod';
import type { Route } from './route.ts';

/** A school's data is delayed when its `syncedThrough` is older than this. */
export const MAX_FEED_DELAY_MS = 10 * 60_000;

export const getHealthRoute = {
  method: 'GET',
  url: '/health',
  config: { access: 'public' },
  schema: {
    summary: 'Check that MySQL answers and is migrated',
    response: { 200: z.object({ status: z.literal('ok') }) },
  },
} satisfies Route;
