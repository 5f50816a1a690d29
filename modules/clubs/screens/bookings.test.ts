import { createBookingRoute, listBookingsRoute } from '@balam/contract/bookings';
import { getClubRoute, listClubsRoute } from '@balam/contract/clubs';
import { screen, waitFor } from '@testing-library/react-native';
import {
  changeAppState,
  openFromMoreTab,
  pressButton,
  pressControl,
} from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { ALIYA, BOOKING, TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant, CLUB, SLOT } from '@/tests/support/records';

const OTHER_SLOT = { ...SLOT, id: 'slot-2', startsAt: buildInstant('17:00', '2025-03-07') };

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setResponse(listClubsRoute, { items: [CLUB] });
  app.api.setResponse(getClubRoute, { ...CLUB, slots: [SLOT, OTHER_SLOT] });
  app.api.setResponse(createBookingRoute, BOOKING);
  setBookings();
  await app.launchSignedIn();
});

function setBookings(...items) {
  app.api.setResponse(listBookingsRoute, { items });
}

async function openClub() {
  await openFromMoreTab('Clubs');
  await pressButton(CLUB.name);
  await screen.findByText(CLUB.description);
}

describe('a club', () => {
  beforeEach(openClub);

  it('disables signing up offline and says why', async () => {
    app.setOnline(false);

    await screen.findByText('You can sign up or cancel when you are back online');
    expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
  });

  it('hides a cached slot that has started', async () => {
    app.setOnline(false);

    setPhoneTime(SLOT.startsAt);
    await changeAppState('active');

    expect(screen.queryByText('Thursday, 6 March, 16:00')).toBeNull();
    expect(screen.getByText('Friday, 7 March, 17:00')).toBeOnTheScreen();
  });

  it('says when it has been deleted', async () => {
    app.api.setError(getClubRoute, 404, { code: 'NOT_FOUND', message: 'Not found' });

    await changeAppState('active');

    expect(await screen.findByText('This club is no longer in the catalog')).toBeOnTheScreen();
  });
});

describe('signing up', () => {
  beforeEach(async () => {
    await openClub();
    await pressButton('Sign up');
    await pressControl('radio', /^Timur/);
    await pressControl('radio', 'Thursday, 6 March, 16:00');
  });

  it('books the chosen child and slot', async () => {
    await pressButton('Sign up');

    await screen.findByText('Request sent');
    expect(app.api.listRequests(createBookingRoute)[0].body).toEqual({
      slotId: SLOT.id,
      childId: TIMUR.id,
    });
  });

  it('disables the choices while the request runs', async () => {
    app.api.setHandler(createBookingRoute, () => new Promise(() => {}));

    await pressButton('Sign up');

    expect(screen.getByRole('radio', { name: 'Friday, 7 March, 17:00' })).toBeDisabled();
  });

  it('clears "No places left" when another slot is chosen', async () => {
    app.api.setError(createBookingRoute, 422, { code: 'SLOT_FULL', message: 'No places left' });
    await pressButton('Sign up');
    await screen.findByText('No places left');

    await pressControl('radio', 'Friday, 7 March, 17:00');

    expect(screen.queryByText('No places left')).toBeNull();
  });

  it('disables the button when the chosen slot is deleted', async () => {
    app.api.setResponse(getClubRoute, { ...CLUB, slots: [OTHER_SLOT] });

    await changeAppState('active');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled());
  });

  it('offers no slot once the club is deleted', async () => {
    app.api.setError(getClubRoute, 404, { code: 'NOT_FOUND', message: 'Not found' });

    await changeAppState('active');

    expect(await screen.findByText('No lessons are scheduled yet')).toBeOnTheScreen();
  });

  it('shows the confirmation when the response is lost', async () => {
    app.api.setLostResponse(createBookingRoute, () => setBookings(BOOKING));

    await pressButton('Sign up');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  it('takes no other booking for the result of a lost request', async () => {
    app.api.setLostResponse(createBookingRoute, () =>
      setBookings(
        { ...BOOKING, status: 'cancelled' },
        { ...BOOKING, id: 'b2', childId: ALIYA.id },
        { ...BOOKING, id: 'b3', slotId: OTHER_SLOT.id },
      ),
    );

    await pressButton('Sign up');
    await changeAppState('active');

    expect(await screen.findByText(/the change has not appeared/)).toBeOnTheScreen();
  });

  it.each([
    ['Request sent', 'requested'],
    ['Booking confirmed', 'confirmed'],
  ])('shows "%s" when a retry finds the booking %s', async (expectedTitle, status) => {
    app.api.setLostResponse(createBookingRoute, () => {});
    await pressButton('Sign up');
    await screen.findByText(/the change has not appeared/);
    setBookings({ ...BOOKING, status });
    app.api.setError(createBookingRoute, 409, {
      code: 'ALREADY_BOOKED',
      message: 'Already signed up',
    });

    await pressButton('Sign up');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
