import { countBy } from 'es-toolkit';
import { expect } from 'vitest';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { OTHER_PHONE, PHONE } from '../../../../tests/support/server/testServer.ts';

const ADDRESS = '192.0.2.1';

function postCodeRequest(server, { phone = PHONE, address = ADDRESS } = {}) {
  const headers = { 'x-forwarded-for': address, 'accept-language': 'en' };
  return server.anonymous.post('/auth/code', { phone }, headers);
}

/** Requests codes one after another, `interval` apart, and counts the responses by status. */
async function requestCodes(
  server,
  codeCount,
  buildRequest = () => ({}),
  interval = { minutes: 1 },
) {
  const statuses = [];
  for (let index = 0; index < codeCount; index++) {
    statuses.push((await postCodeRequest(server, buildRequest(index))).status);
    server.clock.advanceBy(interval);
  }
  return countBy(statuses, String);
}

function buildInternationalRequest(index) {
  return { phone: `+375291234${100 + index}`, address: `198.51.100.${index}` };
}

it('refuses the eleventh code of a day from one network, and states the wait', async ({
  server,
}) => {
  await requestCodes(server, 10);

  expect(await postCodeRequest(server)).toMatchObject({
    status: 429,
    headers: { 'retry-after': String(86_400 - 600) },
    body: { code: 'RATE_LIMITED', message: 'Too many attempts. Try again in 23 h 50 min' },
  });
});

it('signs a parent in after a stranger has requested ten codes for the phone', async ({
  server,
}) => {
  await requestCodes(server, 10);

  const { parent } = await server.signInParent();

  expect(parent.phone).toBe(PHONE);
});

it('sends a code to another phone on a network that has used ten', async ({ server }) => {
  await requestCodes(server, 10);

  expect((await postCodeRequest(server, { phone: OTHER_PHONE })).status).toBe(200);
});

it('sends a phone 30 codes a day from all networks', async ({ server }) => {
  const statusCounts = await requestCodes(server, 31, (index) => ({ address: `192.0.2.${index}` }));

  expect(statusCounts).toEqual({ 200: 30, 429: 1 });
});

it.for([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
])(
  'after ten codes from %s answers %s with %i',
  async ([usedAddress, address, expectedStatus], { server }) => {
    await requestCodes(server, 10, () => ({ address: usedAddress }));

    expect((await postCodeRequest(server, { address })).status).toBe(expectedStatus);
  },
);

it('sends 30 codes a minute for one network, also in parallel', async ({ server }) => {
  const responses = await runConcurrently(35, (index) =>
    postCodeRequest(server, { phone: `+791200000${10 + index}`, address: `2001:db8::${index}` }),
  );

  expect(countBy(responses, (response) => response.status)).toEqual({ 200: 30, 429: 5 });
});

it('shares 100 codes an hour among numbers outside +7', async ({ server }) => {
  const statusCounts = await requestCodes(server, 121, buildInternationalRequest, { seconds: 30 });

  expect(statusCounts).toEqual({ 200: 101, 429: 20 });
});

it('sends to +7 while the international codes are used up', async ({ server }) => {
  await requestCodes(server, 100, buildInternationalRequest, { seconds: 1 });

  expect((await postCodeRequest(server)).status).toBe(200);
});

it('does not count an SMS that the gateway refused', async ({ server }) => {
  server.smsGateway.sendSms.mockRejectedValue(new Error('Kannel is down'));

  expect(await requestCodes(server, 31)).toEqual({ 503: 31 });
});
