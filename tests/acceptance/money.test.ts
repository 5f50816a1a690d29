import { screen, waitFor } from '@testing-library/react-native';
import { openFromMoreTab, pressButton, pressControl, typeText } from '../support/app/interactions';
import { createClient, createChild, postFeed } from '../support/backend/client';
import { buildInstant, buildPurchaseRecord, buildRefusalRecord, TODAY } from '../support/records';
import { launchAsParentOf } from './phone';

async function payOnPaymentPage() {
  await pressButton('Pay 300 ₽');
  const paymentUrl = (await screen.findByText(/\/pay\//)).props.children;
  await createClient('phoneServices').post(paymentUrl, { outcome: 'succeed' });
}

it('check 3: a confirmed top-up of 300 ₽ gives a push, a balance of 800 ₽ and a row with a fee of 0', async () => {
  await launchAsParentOf([await createChild({ wallet: 50_000 })]);
  await pressButton('Top up');

  await payOnPaymentPage();

  expect(await screen.findByText(/Алия: wallet topped up by 300 ₽/)).toBeOnTheScreen();
  await screen.findByText('Алия · wallet topped up');
  await pressButton('Done');
  expect(await screen.findByText('800 ₽')).toBeOnTheScreen();
  await pressControl('tab', 'Expenses');
  expect(await screen.findByRole('button', { name: '+300 ₽' })).toHaveTextContent(/fee 0 ₽/);
});

it('check 4: a top-up of 50 ₽ disables the button and names the minimum', async () => {
  await launchAsParentOf([await createChild()]);
  await pressButton('Top up');

  await typeText('Amount, ₽', '50');

  expect(await screen.findByText('The minimum is 100 ₽')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

it('check 5: two purchases below the threshold send one low-balance push', async () => {
  const child = await createChild({ wallet: 25_000 });
  const { cardNumber } = child;
  const { client } = await launchAsParentOf([child]);

  await postFeed('transactions', buildPurchaseRecord({ cardNumber }));
  expect(await screen.findByText('Алия: low balance at 12:10. 155 ₽ left')).toBeOnTheScreen();

  await postFeed(
    'transactions',
    buildPurchaseRecord({ cardNumber, occurredAt: buildInstant('13:00') }),
  );
  await screen.findByText(/spent 95 ₽ at 13:00/);
  const { data: inbox } = await client.get('/notifications');
  expect(inbox.items.map(({ type }) => type)).toEqual(['spend', 'lowBalance', 'spend']);
});

it('check 6: the terminal refuses a banned item, which shows under Banned and costs nothing', async () => {
  const child = await createChild({ wallet: 50_000 });
  const phone = await launchAsParentOf([child]);
  await openFromMoreTab('Food bans');
  await pressControl('switch', 'Шоколадный батончик');
  await waitFor(
    async () => {
      const { data: menu } = await phone.client.get(`/children/${child.id}/menu`);
      expect(menu.items.some(({ ban }) => ban?.isSynced)).toBe(true);
    },
    { interval: 200 },
  );

  await createClient('simulator').post('/events', {
    action: 'purchase',
    childId: child.id,
    date: TODAY,
    time: '12:10',
    menuItemId: 'm33',
  });
  await phone.restartApp();

  await openFromMoreTab('Food bans');
  await pressControl('tab', 'Banned');
  await screen.findByText('Last refused: 4 March, 12:10');
  expect(screen.getByRole('switch')).toHaveTextContent(/Шоколадный батончик/);
  expect((await phone.client.get('/children')).data.items[0].balances.wallet).toBe(50_000);
});

it('alerts to a refused lunch, whose banner opens Top up and goes with the credit', async () => {
  const child = await createChild({ wallet: 1900 });
  await launchAsParentOf([child]);

  await postFeed('transactions', buildRefusalRecord({ cardNumber: child.cardNumber }));
  await screen.findByText(/^Алия: not enough money at 12:10/);
  await pressButton('Not enough money at the cafeteria');
  await payOnPaymentPage();
  await pressButton('Done');

  await screen.findByText('319 ₽');
  await waitFor(() =>
    expect(screen.queryByText('Not enough money at the cafeteria')).not.toBeOnTheScreen(),
  );
});
