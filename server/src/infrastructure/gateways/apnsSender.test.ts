import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import {
  createApnsSigningKey,
  createLoopbackCertificate,
} from '../../../../dev/loopbackCredentials.ts';
import { PUSH } from '../../../../tests/support/records.ts';
import { createApnsSender } from './apnsSender.ts';

const certificate = createLoopbackCertificate();

/**
 * Like APNs, the server allows one stream until a request has authenticated. A null `response`
 * leaves requests unanswered.
 */
async function connectSender(response, timeoutMs) {
  const requests = [];
  const sessions = [];
  const options = { ...certificate, settings: { maxConcurrentStreams: 1 } };
  const server = createSecureServer(options, async (request, reply) => {
    requests.push({ headers: request.headers, body: await json(request).catch(() => null) });
    if (response) reply.writeHead(response.status).end(JSON.stringify(response.body));
  });
  server.on('session', (session) => {
    sessions.push(session);
    session.once('stream', (stream) =>
      stream.once('close', () => {
        if (!session.destroyed) session.settings({ maxConcurrentStreams: 1000 });
      }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    sessions.forEach((session) => session.destroy());
  });

  const sender = createApnsSender({
    url: `https://127.0.0.1:${server.address().port}`,
    bundleId: 'ru.balam.app',
    ca: [certificate.cert],
    token: { key: createApnsSigningKey(), keyId: 'KEY', teamId: 'TEAM' },
    timeoutMs,
  });
  return { sender, requests, sessions };
}

it('sends an alert whose data is a top-level body object', async () => {
  const { sender, requests } = await connectSender({ status: 200 });

  expect(await sender.sendPush(PUSH)).toEqual({ status: 'sent' });
  expect(requests[0].body).toEqual({
    aps: { alert: { title: 'Balam', body: 'Text' }, sound: 'default' },
    body: PUSH.data,
  });
});

it('addresses the device with a signed provider token', async () => {
  const { sender, requests } = await connectSender({ status: 200 });

  await sender.sendPush(PUSH);

  expect(requests[0].headers).toMatchObject({
    ':path': '/3/device/token-1',
    authorization: expect.stringMatching(/^bearer [\w-]+\.[\w-]+\.[\w-]+$/),
    'apns-topic': 'ru.balam.app',
    'apns-push-type': 'alert',
    'apns-collapse-id': 'n1',
    'apns-expiration': expect.stringMatching(/^\d{10}$/),
  });
});

it.each([
  [400, 'BadDeviceToken', 'tokenUnrecognized'],
  [400, 'IdleTimeout', 'retry'],
  [400, 'BadCollapseId', 'refused'],
  [403, 'InvalidProviderToken', 'unauthorized'],
  [403, 'ExpiredProviderToken', 'retry'],
  [429, 'TooManyRequests', 'retry'],
  [500, 'InternalServerError', 'retry'],
  [503, 'ServiceUnavailable', 'retry'],
])('reports %i %s as %s after one request', async (status, reason, expectedStatus) => {
  const { sender, requests } = await connectSender({ status, body: { reason } });

  expect((await sender.sendPush(PUSH)).status).toBe(expectedStatus);
  expect(requests).toHaveLength(1);
});

it('delivers a burst on a new connection', async () => {
  const { sender } = await connectSender({ status: 200 });

  const results = await Promise.all(Array.from({ length: 50 }, () => sender.sendPush(PUSH)));

  expect(results).toEqual(Array(50).fill({ status: 'sent' }));
});

it('reports since when a token is invalid', async () => {
  const { sender } = await connectSender({
    status: 410,
    body: { reason: 'Unregistered', timestamp: 1000 },
  });

  expect(await sender.sendPush(PUSH)).toEqual({
    status: 'tokenInvalid',
    invalidSince: new Date(1000),
  });
});

it('opens a new session after three consecutive timeouts', async () => {
  const { sender, sessions } = await connectSender(null, 300);

  for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
    await expect(sender.sendPush(PUSH)).rejects.toThrow('timed out');
  }

  await expect.poll(() => sessions.length).toBe(2);
});
