import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  openFromMoreTab,
  pressButton,
  pressKeys,
  returnFromBackground,
  signInWithCode,
  typeText,
} from '../support/app/interactions';
import { createChild, generatePhone, postFeed, readSmsCode } from '../support/backend/client';
import { createPhone, launchAsParentOf } from './phone';

it('check 1: the correct code leads to the biometric offer and then to an empty Home', async () => {
  createPhone().launchApp();

  await signInWithCode(generatePhone(), readSmsCode);
  expect(await screen.findByText('Unlock with fingerprint or face')).toBeOnTheScreen();

  await pressButton('Turn on');
  expect(await screen.findByText('Add a school card')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a child' })).toBeEnabled();
});

it('check 2: a valid card and birth date put the child in the switcher with both balances', async () => {
  const child = await createChild();
  await launchAsParentOf([]);

  await pressButton('Add a child');
  await pressKeys('Card number', child.cardNumber);
  await pressKeys('Child’s birth date', '04.03.2015');
  await pressButton('Add');
  await pressButton('Done');

  expect(await screen.findByRole('radio', { name: /^Алия/ })).toBeChecked();
  expect(screen.getByText('500 ₽')).toBeOnTheScreen();
  expect(screen.getByText('420 ₽')).toBeOnTheScreen();
});

it('links a card after Add was tapped five times with a mistyped digit', async () => {
  const { cardNumber } = await createChild();
  const [prefix, lastDigit] = [cardNumber.slice(0, -1), cardNumber.at(-1)];
  await launchAsParentOf([]);
  await pressButton('Add a child');
  await pressKeys('Card number', prefix + (9 - lastDigit));
  await pressKeys('Child’s birth date', '04032015');
  for (let tapCount = 0; tapCount < 5; tapCount++) {
    await fireEventAsync.press(screen.getByRole('button', { name: 'Add', disabled: false }));
    await screen.findByText(/^Card not found.* 4 tries left$/);
  }

  await typeText('Card number', prefix);
  await pressKeys('Card number', lastDigit);
  await pressButton('Add');

  expect(await screen.findByText('Алия Сафина: card added')).toBeOnTheScreen();
});

it('says how long to wait for a code right after one was used', async () => {
  const phoneNumber = generatePhone();
  createPhone().launchApp();
  await signInWithCode(phoneNumber, readSmsCode);
  await pressButton('Not now');
  await openFromMoreTab('Profile and settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await pressKeys('Phone number', phoneNumber);
  await pressButton('Get code');

  expect(await screen.findByText(/^The last code was just used.* in \d:\d\d$/)).toBeOnTheScreen();
});

it('removes a child from the phone when the operator revokes the link', async () => {
  const child = await createChild();
  const phone = await launchAsParentOf([child]);
  await screen.findByText('500 ₽');
  const { data: parent } = await phone.client.get('/me');

  await postFeed('link-revocations', { childId: child.id, phone: parent.phone });
  await returnFromBackground();

  expect(await screen.findByText('Add a school card')).toBeOnTheScreen();
  await waitFor(() =>
    expect(JSON.stringify(phone.services.keyValueStorage.items)).not.toContain(child.id),
  );
});
