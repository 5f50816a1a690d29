import type { Feature } from '../../infrastructure/feature.ts';
import { registerProfileRoutes } from './routes.ts';

export const profileFeature: Feature = { registerRoutes: registerProfileRoutes };
