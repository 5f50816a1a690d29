import type { Feature } from '../../infrastructure/feature.ts';
import { credentialCleanupJob } from './cleanup.ts';
import { registerAuthRoutes } from './routes.ts';

export const authFeature: Feature = {
  registerRoutes: registerAuthRoutes,
  jobs: [credentialCleanupJob],
};
