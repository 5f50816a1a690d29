import { expect, it } from 'vitest';
import { startLoopbackServer } from '../../../../tests/support/server/loopbackServer.ts';
import { createOperatorGateway } from './operatorGateway.ts';

const CREDENTIALS = { cardNumber: '12345678', birthDate: '2015-03-04' };
const BOOKING = { slotId: 'slot-1', childId: 'child-1', status: 'requested' };

async function connectGateway(response, timeoutMs) {
  const { url, requests } = await startLoopbackServer(response);
  return { gateway: createOperatorGateway(`${url}/api/`, 'secret', timeoutMs), requests };
}

it('posts the credentials with the bearer token', async () => {
  const { gateway, requests } = await connectGateway({ body: { childId: 'child-1' } });

  expect(await gateway.verifyCard(CREDENTIALS)).toBe('child-1');
  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/api/cards/verify',
      headers: { authorization: 'Bearer secret' },
      body: JSON.stringify(CREDENTIALS),
    },
  ]);
});

it('resolves with null for an unknown card', async () => {
  const { gateway } = await connectGateway({ status: 404 });

  expect(await gateway.verifyCard(CREDENTIALS)).toBeNull();
});

it.each([{ status: 500 }, { status: 429 }, { body: '<html>' }, { body: { childId: null } }])(
  'reports %j as OPERATOR_UNAVAILABLE',
  async (response) => {
    const { gateway } = await connectGateway(response);

    await expect(gateway.verifyCard(CREDENTIALS)).rejects.toThrow('OPERATOR_UNAVAILABLE');
  },
);

it('reports a timeout as OPERATOR_UNAVAILABLE', async () => {
  const { gateway } = await connectGateway(null, 50);

  await expect(gateway.verifyCard(CREDENTIALS)).rejects.toThrow('OPERATOR_UNAVAILABLE');
});

it('refuses a payment URL that is not HTTP', async () => {
  const { gateway } = await connectGateway({
    body: { providerRef: 'r', paymentUrl: 'javascript:alert(1)' },
  });

  await expect(gateway.createPayment('top-up-1', {})).rejects.toThrow('OPERATOR_UNAVAILABLE');
});

it('refuses the state of another payment', async () => {
  const { gateway } = await connectGateway({ body: { topUpId: 'top-up-2', status: 'pending' } });

  await expect(gateway.getPayment('top-up-1')).rejects.toThrow('OPERATOR_UNAVAILABLE');
});

it('encodes an identifier as one path segment', async () => {
  const { gateway, requests } = await connectGateway({ status: 204 });

  await gateway.sendBans('a/b?c', { menuItemIds: [], version: 1 });

  expect(requests[0].url).toBe('/api/children/a%2Fb%3Fc/bans');
});

it('does not take an HTML page for an acknowledgement', async () => {
  const { gateway } = await connectGateway({ body: '<html>' });

  await expect(gateway.sendBooking('booking-1', BOOKING)).rejects.toThrow('OPERATOR_UNAVAILABLE');
});

it.for([
  [404, 'refused'],
  [409, 'conflict'],
  [422, 'refused'],
])('reports status %i of a booking as %s', async ([status, expectedAnswer]) => {
  const { gateway } = await connectGateway({ status });

  expect(await gateway.sendBooking('booking-1', BOOKING)).toBe(expectedAnswer);
});

it('resolves with null for a payment that the operator does not know', async () => {
  const { gateway } = await connectGateway({ status: 404 });

  expect(await gateway.getPayment('top-up-1')).toBeNull();
});
