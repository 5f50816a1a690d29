import { screen } from '@testing-library/react-native';
import { pressButton, signInWithCode, typeText } from '../support/app/interactions';
import { createChild, generatePhone, readSmsCode } from '../support/backend/client';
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
  await typeText('Card number', child.cardNumber);
  await typeText('Child’s birth date', '04.03.2015');
  await pressButton('Add');
  await pressButton('Done');

  expect(await screen.findByRole('radio', { name: /^Алия/ })).toBeChecked();
  expect(screen.getByText('500 ₽')).toBeOnTheScreen();
  expect(screen.getByText('420 ₽')).toBeOnTheScreen();
});
