import type { Feature } from '../../infrastructure/feature.ts';
import { createOperatorConsumer } from '../../infrastructure/outbox/operatorOutbox.ts';
import { registerBookingRoutes } from './bookingRoutes.ts';
import { bookingsStream, sendBooking } from './bookingSync.ts';
import { registerClubRoutes } from './clubRoutes.ts';
import { clubsStream, slotsStream } from './streams.ts';

export const clubsFeature: Feature = {
  feedStreams: [clubsStream, slotsStream, bookingsStream],
  createOutboxConsumers: () => [createOperatorConsumer('booking', sendBooking)],
  registerRoutes(app, context) {
    registerClubRoutes(app, context);
    registerBookingRoutes(app, context);
  },
};
