import { z } from 'zod';
import type { Route } from './route.ts';

export const getHealthRoute = {
  method: 'GET',
  url: '/health',
  config: { access: 'public' },
  schema: {
    summary: 'Check that MySQL answers and is migrated',
    response: { 200: z.object({ status: z.literal('ok') }) },
  },
} satisfies Route;
