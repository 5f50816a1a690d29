import {
  cancelBookingRoute,
  createBookingRoute,
  listBookingsRoute,
} from '@balam/contract/bookings';
import { getClubRoute, listClubsRoute } from '@balam/contract/clubs';
import { screen, waitFor } from '@testing-library/react-native';
import {
  openFromMoreTab,
  pressButton,
  pressControl,
  typeText,
} from '@/tests/support/app/interactions';
import { TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { CLUB, NOW, SLOT } from '@/tests/support/records';

const MOSCOW_CLUB = { ...CLUB, id: 'club-2', name: 'Акварель', lat: 55.7558, lon: 37.6173 };
const BOOKING = {
  id: 'b1',
  slotId: SLOT.id,
  childId: TIMUR.id,
  parentId: '1',
  status: 'requested',
  createdAt: NOW,
  clubName: CLUB.name,
  address: CLUB.address,
  startsAt: SLOT.startsAt,
};

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setResponse(listClubsRoute, { items: [MOSCOW_CLUB, CLUB] });
  app.api.setResponse(getClubRoute, { ...CLUB, slots: [SLOT] });
  app.api.setResponse(createBookingRoute, BOOKING);
  app.api.setResponse(listBookingsRoute, {
    items: [{ ...BOOKING, id: 'b2', status: 'confirmed' }, BOOKING],
  });
  app.api.setResponse(cancelBookingRoute, { ...BOOKING, status: 'cancelled' });
  await app.launchSignedIn();
});

it('sorts clubs by their distance from the phone', async () => {
  await openFromMoreTab('Clubs');

  const distances = await screen.findAllByText(/ km/);

  expect(distances.map((text) => parseFloat(text.props.children))).toEqual([0.5, 718.8]);
});

it('sends the filters and never the position', async () => {
  await openFromMoreTab('Clubs');

  await typeText('Name, activity or address', 'шах');
  await pressControl('radio', 'Спорт');
  await pressControl('radio', '9 years');

  await waitFor(() =>
    expect(app.api.listRequests(listClubsRoute).at(-1).query).toEqual({
      search: 'шах',
      category: 'Спорт',
      age: 9,
    }),
  );
});

it('books the chosen child and slot', async () => {
  await openFromMoreTab('Clubs');
  await pressButton(CLUB.name);
  await pressButton('Sign up');

  await pressControl('radio', /^Timur/);
  await pressControl('radio', 'Thursday, 6 March, 16:00');
  await pressButton('Sign up');

  await screen.findByText('Request sent');
  expect(app.api.listRequests(createBookingRoute)[0].body).toEqual({
    slotId: SLOT.id,
    childId: TIMUR.id,
  });
});

it('disables signing up offline and says why', async () => {
  await openFromMoreTab('Clubs');
  await pressButton(CLUB.name);
  await screen.findByText(CLUB.description);

  app.setOnline(false);

  await screen.findByText('You can sign up or cancel when you are back online');
  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
});

it('offers to cancel only the requested booking', async () => {
  await openFromMoreTab('My bookings');

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel it');

  await waitFor(() =>
    expect(app.api.listRequests(cancelBookingRoute)).toMatchObject([
      { url: '/bookings/b1/cancel' },
    ]),
  );
});

it('disables cancelling offline', async () => {
  await openFromMoreTab('My bookings');
  await screen.findByText('Cancel booking');

  app.setOnline(false);

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});
