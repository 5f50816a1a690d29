import type { Feature } from '../../feature.ts';
import { registerProfileRoutes } from './routes.ts';

export const profileFeature: Feature = { registerRoutes: registerProfileRoutes };
