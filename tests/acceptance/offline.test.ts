import { screen } from '@testing-library/react-native';
import { createChild } from '../support/backend/client';
import { launchAsParentOf } from './phone';

it('check 12: in airplane mode Home shows cached data with its time, and Top up is disabled', async () => {
  const phone = await launchAsParentOf([await createChild({ wallet: 50_000 })]);
  await screen.findByText('No lunch paid today');

  phone.isInAirplaneMode = true;
  await phone.restartApp();

  expect(await screen.findByText(/Last updated today at \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('500 ₽')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
});
