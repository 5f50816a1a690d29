import { delay } from 'es-toolkit';
import { expect, it } from 'vitest';
import { PUSH } from '../../../../tests/support/records.ts';
import { startLoopbackServer } from '../../../../tests/support/server/loopbackServer.ts';
import { createFcmSender } from './fcmSender.ts';

function buildBadRequest(...fields) {
  return {
    '@type': 'type.googleapis.com/google.rpc.BadRequest',
    fieldViolations: fields.map((field) => ({ field, description: 'Invalid value' })),
  };
}

function buildErrorBody(errorCode, ...otherDetails) {
  return {
    error: {
      details: [
        { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
        ...otherDetails,
      ],
    },
  };
}

async function connectSender(response, timeoutMs, getAccessToken = async () => 'oauth') {
  const { url, requests } = await startLoopbackServer(response);
  return {
    requests,
    sender: createFcmSender({
      url,
      projectId: 'balam',
      getAccessToken,
      timeoutMs,
    }),
  };
}

it('posts a notification message whose data.body is a JSON string', async () => {
  const { sender, requests } = await connectSender({ body: { name: 'projects/balam/messages/1' } });

  expect(await sender.sendPush(PUSH)).toEqual({ status: 'sent' });
  expect(requests[0]).toMatchObject({
    url: '/v1/projects/balam/messages:send',
    headers: { authorization: 'Bearer oauth' },
  });
  expect(JSON.parse(requests[0].body).message).toEqual({
    token: 'token-1',
    notification: { title: 'Balam', body: 'Text' },
    data: {
      body: '{"id":"n1","type":"entry","childId":"child-1","occurredAt":"2025-03-04T15:00:00+03:00"}',
      tag: 'n1',
    },
    android: { priority: 'HIGH', ttl: '86400s', notification: { channelId: 'default', tag: 'n1' } },
  });
});

it.each([
  [404, 'tokenInvalid', buildErrorBody('UNREGISTERED')],
  [400, 'tokenInvalid', buildErrorBody('INVALID_ARGUMENT')],
  [400, 'tokenInvalid', buildErrorBody('INVALID_ARGUMENT', buildBadRequest('message.token'))],
  [400, 'refused', buildErrorBody('INVALID_ARGUMENT', buildBadRequest())],
  [
    400,
    'refused',
    buildErrorBody('INVALID_ARGUMENT', buildBadRequest('message.token', 'message.data')),
  ],
  [403, 'unauthorized', buildErrorBody('SENDER_ID_MISMATCH')],
  [503, 'retry', buildErrorBody('UNAVAILABLE')],
  [404, 'retry', '<html>'],
  [200, 'retry', '<html>'],
])('reports status %i as %s for the body %j', async (status, expectedStatus, body) => {
  const { sender } = await connectSender({ status, body });

  expect((await sender.sendPush(PUSH)).status).toBe(expectedStatus);
});

it.each([
  [{ 'retry-after': '120' }, 120],
  [{}, 60],
])('waits after a 429 with the headers %j for %i s', async (headers, retryAfterSeconds) => {
  const { sender } = await connectSender({ status: 429, headers });

  expect(await sender.sendPush(PUSH)).toMatchObject({ status: 'retry', retryAfterSeconds });
});

it('rejects when FCM does not answer in time', async () => {
  const { sender } = await connectSender(null, 50);

  await expect(sender.sendPush(PUSH)).rejects.toThrow('timed out after 50 ms');
});

it('does not send a push that timed out while it waited for the access token', async () => {
  const accessToken = delay(600).then(() => 'oauth');
  const response = { body: { name: 'projects/balam/messages/1' } };
  const { sender, requests } = await connectSender(response, 300, () => accessToken);
  await sender.sendPush(PUSH).catch(() => null);

  await accessToken;
  await delay(100);

  expect(requests).toEqual([]);
});
