import { execa } from 'execa';
import { expect, it } from 'vitest';

function startServer(env) {
  return execa('node', ['--import', 'tsx', 'server/src/main.ts'], {
    env: { PATH: process.env.PATH, ...env },
    extendEnv: false,
    reject: false,
  });
}

it('exits with the name of a missing variable', async () => {
  const { exitCode, stderr } = await startServer({});

  expect(exitCode).toBe(1);
  expect(stderr).toContain('Environment variable FEED_TOKEN is required');
});

it('names an invalid variable without printing its value', async () => {
  const { stderr } = await startServer({ FEED_TOKEN: 'short-secret' });

  expect(stderr).toContain('FEED_TOKEN must have a length of at least 32');
  expect(stderr).not.toContain('short-secret');
});

it.each([
  'TRUST_PROXY',
  'APNS_PRIVATE_KEY',
  'FCM_PRIVATE_KEY',
  'DATABASE_URL',
  'MIN_APP_VERSION',
  'PREVIOUS_FEED_TOKEN',
])('names a malformed %s', async (name) => {
  const { stderr } = await startServer({ [name]: 'true' });

  expect(stderr).toContain(`Environment variable ${name} must`);
});

it('reads an empty optional variable as absent', async () => {
  const { stderr } = await startServer({ PREVIOUS_FEED_TOKEN: '' });

  expect(stderr).not.toMatch(/PREVIOUS_FEED_TOKEN|MIN_APP_VERSION/);
});
