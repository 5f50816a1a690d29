import { listClubsRoute } from '@balam/contract/clubs';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  changeAppState,
  openFromMoreTab,
  pressButton,
  pressControl,
  typeText,
} from '@/tests/support/app/interactions';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant, CLUB } from '@/tests/support/records';

const MOSCOW_CLUB = {
  ...CLUB,
  id: 'club-2',
  name: 'Клуб «Ладья»',
  category: 'СПОРТ',
  lat: 55.7558,
  lon: 37.6173,
  description: 'Играем в футбол',
};

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setResponse(listClubsRoute, { items: [MOSCOW_CLUB, CLUB] });
  await app.launchSignedIn();
});

async function findDistances() {
  return (await screen.findAllByText(/ km/)).map((text) => parseFloat(text.props.children));
}

it('sorts clubs by their distance without sending the position', async () => {
  await openFromMoreTab('Clubs');

  expect(await findDistances()).toEqual([0.5, 718.8]);
  expect(app.api.listRequests(listClubsRoute).at(-1).query).toEqual({});
});

it.each(['футбол', '"Ладья"'])('finds a club by %s', async (search) => {
  await openFromMoreTab('Clubs');
  await screen.findByText(CLUB.name);

  await typeText('Name, activity or address', search);

  await waitFor(() => expect(screen.getAllByText(/ km/).length).toBe(1));
  expect(screen.getByText(MOSCOW_CLUB.name)).toBeOnTheScreen();
});

it('filters by age and by one chip for all spellings of a category', async () => {
  const otherClubs = [
    { ...CLUB, id: 'club-3', category: 'Наука' },
    { ...CLUB, id: 'club-4', ageMin: 10 },
  ];
  app.api.setResponse(listClubsRoute, { items: [MOSCOW_CLUB, CLUB, ...otherClubs] });
  await openFromMoreTab('Clubs');

  await pressControl('radio', /^спорт$/i);
  await pressControl('radio', '9 years');

  await waitFor(async () => expect(await findDistances()).toEqual([0.5, 718.8]));
});

it('opens the system settings from the note about a denied permission', async () => {
  app.services.location.result = { errorCode: 'denied' };
  await openFromMoreTab('Clubs');

  await pressButton(/Location access is off/);

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('sorts by distance after location is allowed in the system settings', async () => {
  const { coordinates } = app.services.location.result;
  app.services.location.result = { errorCode: 'denied' };
  await openFromMoreTab('Clubs');
  await screen.findByText(/Location access is off/);

  app.services.location.result = { coordinates };
  await changeAppState('active');

  expect(await findDistances()).toEqual([0.5, 718.8]);
  expect(screen.queryByText(/Location access is off/)).toBeNull();
});

it('does not read the position again while the permission dialog is being answered', async () => {
  const getPosition = jest
    .spyOn(app.services.location, 'getPosition')
    .mockReturnValue(new Promise(() => {}));
  await openFromMoreTab('Clubs');
  await screen.findByText(CLUB.name);

  await changeAppState('active');

  expect(getPosition).toHaveBeenCalledTimes(1);
});

it('shows a catalog of 5,000 clubs with its time after a restart offline', async () => {
  const items = Array.from({ length: 5000 }, (_, index) => ({
    ...CLUB,
    id: `club-${index}`,
    name: `Шахматный клуб «Ладья» ${index}`,
  }));
  app.api.setResponse(listClubsRoute, { items });
  await openFromMoreTab('Clubs');
  await screen.findByText(items[0].name);
  app.setOnline(false);
  setPhoneTime(buildInstant('18:00'));

  await app.restart();
  await openFromMoreTab('Clubs');

  expect(await screen.findByText(/Clubs in it: 5000 of 5000/)).toBeOnTheScreen();
  expect(screen.getByText(items[0].name)).toBeOnTheScreen();
  expect(screen.getByText(/Last updated today at 07:0/)).toBeOnTheScreen();
});
