import type { Feature } from '../../infrastructure/feature.ts';
import { registerNotificationRoutes } from './routes.ts';

export const notificationsFeature: Feature = { registerRoutes: registerNotificationRoutes };
