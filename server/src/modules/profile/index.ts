import type { Feature } from '../../feature.ts';
import { accountDeletionJob } from './deletion.ts';
import { registerProfileRoutes } from './routes.ts';

export const profileFeature: Feature = {
  registerRoutes: registerProfileRoutes,
  jobs: [accountDeletionJob],
};
