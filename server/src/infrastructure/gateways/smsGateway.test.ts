import { expect, it } from 'vitest';
import { startLoopbackServer } from '../../../../tests/support/server/loopbackServer.ts';
import { createKannelGateway } from './smsGateway.ts';

const PHONE = '+79123456789';

it("adds the message to Kannel's sendsms URL", async () => {
  const kannel = await startLoopbackServer({ status: 202, body: '0: Accepted for delivery' });
  const gateway = createKannelGateway(
    `${kannel.url}/cgi-bin/sendsms?username=u&password=p&from=Balam`,
  );

  await gateway.sendSms(PHONE, 'Керү коды & 123456', 5);

  expect(Object.fromEntries(new URL(kannel.requests[0].url, kannel.url).searchParams)).toEqual({
    username: 'u',
    password: 'p',
    from: 'Balam',
    to: PHONE,
    text: 'Керү коды & 123456',
    coding: '2',
    charset: 'UTF-8',
    validity: '5',
  });
});

it('treats a queued message as sent', async () => {
  const kannel = await startLoopbackServer({ status: 202, body: '3: Queued for later delivery' });

  await expect(createKannelGateway(kannel.url).sendSms(PHONE, 'text', 5)).resolves.toBeUndefined();
});

it.each([
  { status: 403, body: 'Authorization failed' },
  { status: 200, body: '<html>' },
])('rejects on status $status with body $body', async (response) => {
  const kannel = await startLoopbackServer(response);

  await expect(createKannelGateway(kannel.url).sendSms(PHONE, 'text', 5)).rejects.toThrow(
    `status ${response.status}`,
  );
});

it('rejects when Kannel does not answer in time', async () => {
  const kannel = await startLoopbackServer(null);

  await expect(createKannelGateway(kannel.url, 50).sendSms(PHONE, 'text', 5)).rejects.toThrow(
    'timeout',
  );
});
