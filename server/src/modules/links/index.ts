import type { Feature } from '../../infrastructure/feature.ts';
import { linkRevocationsStream } from './revocations.ts';
import { registerLinkRoutes } from './routes.ts';

export const linksFeature: Feature = {
  registerRoutes: registerLinkRoutes,
  feedStreams: [linkRevocationsStream],
};
