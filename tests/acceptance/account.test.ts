import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../support/app/interactions';
import { createPupil } from '../support/backend/client';
import { launchAsParentOf } from './phone';

it('check 2: a valid card and birth date put the child in the switcher with both balances', async () => {
  const pupil = await createPupil();
  await launchAsParentOf([]);

  await pressButton('Add a child');
  await typeText('Card number', pupil.cardNumber);
  await typeText('Child’s birth date', '04.03.2015');
  await pressButton('Add');
  await pressButton('Done');

  expect(await screen.findByRole('radio', { name: 'Алия' })).toBeChecked();
  expect(screen.getByText('500 ₽')).toBeOnTheScreen();
  expect(screen.getByText('420 ₽')).toBeOnTheScreen();
});
