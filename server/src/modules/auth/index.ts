import type { Feature } from '../../feature.ts';
import { registerAuthRoutes } from './routes.ts';

export const authFeature: Feature = { registerRoutes: registerAuthRoutes };
