import { listChildrenRoute } from '@balam/contract/children';
import { screen } from '@testing-library/react-native';
import {
  openFromMoreTab,
  pressButton,
  pressControl,
  signInWithCode,
} from '@/tests/support/app/interactions';
import { ALIYA, buildDay, TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
beforeEach(() => {
  app = createTestApp();
});

async function launchWithSibling(fields) {
  app.api.setResponse(listChildrenRoute, { items: [ALIYA, { ...TIMUR, ...fields }] });
  await app.launchSignedIn();
}

it.each([
  ['Timur · no entry', { today: buildDay([], { status: 'missed' }) }],
  ['Timur · at home', { today: buildDay([], { status: 'plannedAbsence' }) }],
  ['Timur · left at 14:10', { today: buildDay(['in 07:58', 'out 14:10']) }],
  [
    'Timur · at school · low balance, 19 ₽',
    { today: buildDay(['in 07:58']), balances: { wallet: 1900, transport: 0 } },
  ],
])('shows "%s" while the other child is selected', async (expectedLabel, fields) => {
  await launchWithSibling(fields);

  expect(await screen.findByLabelText(expectedLabel)).not.toBeChecked();
});

it('tells apart two children with one first name', async () => {
  await launchWithSibling({ firstName: 'Aliya', className: '2A' });

  expect(await screen.findByText('Aliya (5B)')).toBeOnTheScreen();
  expect(screen.getByText('Aliya (2A)')).toBeOnTheScreen();
});

it('draws a day with an unknown status like one without records', async () => {
  app.api.setUncheckedResponse(listChildrenRoute, {
    items: [{ ...ALIYA, today: buildDay([], { status: 'excursion' }) }],
  });

  await app.launchSignedIn();

  expect(await screen.findByLabelText('Aliya · no records')).toBeOnTheScreen();
});

it('keeps the selection over a restart', async () => {
  await app.launchSignedIn();
  await pressControl('radio', /^Timur/);

  await app.restart();

  expect(await screen.findByRole('radio', { name: /^Timur/ })).toBeChecked();
});

it('selects the first child after signing out and in', async () => {
  app.services.biometrics.isEnrolled = false;
  await app.launchSignedIn();
  await pressControl('radio', /^Timur/);

  await openFromMoreTab('Profile and settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Get code');
  await signInWithCode();

  expect(await screen.findByRole('radio', { name: /^Aliya/ })).toBeChecked();
});
