import { cancelBookingRoute, listBookingsRoute } from '@balam/contract/bookings';
import { screen } from '@testing-library/react-native';
import { openFromMoreTab, pressButton } from '@/tests/support/app/interactions';
import { BOOKING } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant, CLUB } from '@/tests/support/records';

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setResponse(cancelBookingRoute, { ...BOOKING, status: 'cancelled' });
  await app.launchSignedIn();
});

function setBookings(...items) {
  app.api.setResponse(listBookingsRoute, { items });
}

async function openBookings(...bookings) {
  setBookings(...bookings);
  await openFromMoreTab('My bookings');
  await screen.findAllByText(CLUB.address);
}

async function cancelBooking() {
  await pressButton('Cancel booking');
  await pressButton('Yes, cancel it');
}

it('offers to cancel only the requested booking', async () => {
  await openBookings({ ...BOOKING, id: 'b2', status: 'confirmed' }, BOOKING);

  await cancelBooking();

  await screen.findByText(/^Cancellation sent/);
  expect(app.api.listRequests(cancelBookingRoute)).toMatchObject([{ url: '/bookings/b1/cancel' }]);
});

it('disables cancelling offline', async () => {
  await openBookings(BOOKING);

  app.setOnline(false);

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

it('keeps the refusal readable when the booking was just confirmed', async () => {
  const message = 'This booking can no longer be cancelled';
  await openBookings(BOOKING);
  setBookings({ ...BOOKING, status: 'confirmed' });
  app.api.setError(cancelBookingRoute, 422, { code: 'BOOKING_NOT_CANCELLABLE', message });

  await cancelBooking();

  await screen.findByText('Confirmed');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shows no error for a cancellation whose response was lost', async () => {
  await openBookings(BOOKING);
  app.api.setLostResponse(cancelBookingRoute, () =>
    setBookings({ ...BOOKING, status: 'cancelled' }),
  );

  await cancelBooking();

  await screen.findByText('Cancelled');
  expect(screen.queryByText(/No answer came/)).toBeNull();
});

it('lists a past booking apart, without Cancel', async () => {
  await openBookings({ ...BOOKING, startsAt: buildInstant('14:00') });

  expect(screen.getByRole('heading', { name: 'Past' })).toBeOnTheScreen();
  expect(screen.getByText('No answer received')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel booking')).toBeNull();
});

it('lists the next lesson first, and the last one first among the past', async () => {
  await openBookings(
    ...['10:00', '18:00', '11:00', '17:00'].map((time) => ({
      ...BOOKING,
      id: time,
      clubName: time,
      startsAt: buildInstant(time),
    })),
  );

  const titles = screen.getAllByText(/^(Upcoming|Past|\d\d:00)$/);

  expect(titles.map((title) => title.props.children)).toEqual([
    'Upcoming',
    '17:00',
    '18:00',
    'Past',
    '11:00',
    '10:00',
  ]);
});

it('shows a plain label for an unknown status', async () => {
  app.api.setUncheckedResponse(listBookingsRoute, {
    items: [{ ...BOOKING, status: 'waitlisted' }],
  });

  await openFromMoreTab('My bookings');

  expect(await screen.findByText('Status unknown')).toBeOnTheScreen();
});
