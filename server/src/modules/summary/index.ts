import { getSummaryRoute } from '@balam/contract/summary';
import type { Feature } from '../../infrastructure/feature.ts';
import { getSummary } from './summary.ts';

export const summaryFeature: Feature = {
  registerRoutes(app, context) {
    app.route({
      ...getSummaryRoute,
      handler: ({ child, session }) => getSummary(context, child, session.parentId),
    });
  },
};
