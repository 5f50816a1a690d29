import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { startLoopbackServer } from '../../../../tests/support/server/loopbackServer.ts';
import { createFcmAuthClient } from './fcmAuthClient.ts';

it('gets a token after an earlier token request hung', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const client = createFcmAuthClient({ email: 'push@balam.example', key }, 500);
  let tokenServer = await startLoopbackServer(null);
  client.transporter.defaults.fetchImplementation = (_, init) => fetch(tokenServer.url, init);
  await expect(client.getAccessToken()).rejects.toThrow('timeout');
  tokenServer = await startLoopbackServer({ body: { access_token: 'oauth', expires_in: 3600 } });

  const { token } = await client.getAccessToken();

  expect(token).toBe('oauth');
});
