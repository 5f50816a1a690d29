import type { Feature } from '../../feature.ts';
import { createOperatorConsumer } from '../../outbox/operatorOutbox.ts';
import { bookingsStream, sendBooking } from './operatorSync.ts';
import { registerBookingRoutes } from './routes.ts';

export const bookingsFeature: Feature = {
  registerRoutes: registerBookingRoutes,
  feedStreams: [bookingsStream],
  createOutboxConsumers: () => [createOperatorConsumer('booking', sendBooking)],
};
