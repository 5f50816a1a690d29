import { attempt } from 'es-toolkit';
import { execa } from 'execa';
import getPort from 'get-port';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabases, openDatabase } from '../../dev/databases.ts';

beforeAll(async () => {
  await execa`npm run build --workspace server`;
});

function startServer(env) {
  return execa('node', ['server/dist/main.js'], {
    env: { PATH: process.env.PATH, ...env },
    extendEnv: false,
    reject: false,
  });
}

async function getStatus(url) {
  const response = await fetch(url).catch(() => ({ status: 'unreachable' }));
  return response.status;
}

/** Runs `npm start` on an empty database, and resolves once both of its ports answer. */
async function runStartScript() {
  const databaseUrl = createTemporaryDatabaseUrl('start');
  const [port, metricsPort] = [await getPort(), await getPort()];
  const [apiUrl, metricsUrl] = [port, metricsPort].map((value) => `http://127.0.0.1:${value}`);
  onTestFinished(() => dropDatabases(databaseUrl));
  await (await openDatabase(databaseUrl)).destroy();

  const npm = execa('npm', ['start', '--workspace', 'server'], {
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: port,
      METRICS_PORT: metricsPort,
      PUBLIC_URL: apiUrl,
      OPERATOR_URL: apiUrl,
      SMS_GATEWAY_URL: apiUrl,
      OPERATOR_TOKEN: 'token',
      AUTH_CODE_SECRET: 's'.repeat(32),
      FEED_TOKEN: 'f'.repeat(32),
    },
    detached: true,
    reject: false,
    stdio: 'ignore',
  });
  // Ends the process group, in case the server has outlived npm.
  onTestFinished(() => attempt(() => process.kill(-npm.pid, 'SIGKILL')));
  await expect.poll(() => getStatus(`${metricsUrl}/metrics`), { timeout: 45_000 }).toBe(200);
  return { npm, apiUrl, metricsUrl };
}

it('stops when SIGTERM goes to npm start alone', async () => {
  const { npm, apiUrl } = await runStartScript();

  process.kill(npm.pid, 'SIGTERM');

  await expect.poll(() => getStatus(`${apiUrl}/health`)).toBe('unreachable');
});

it("serves metrics on METRICS_PORT and not on the API's port", async () => {
  const { apiUrl, metricsUrl } = await runStartScript();

  const response = await fetch(`${metricsUrl}/metrics`);

  expect(await response.text()).toContain('process_resident_memory_bytes');
  expect(await getStatus(`${apiUrl}/metrics`)).toBe(404);
});

it("includes the background thread's metrics", async () => {
  const { metricsUrl } = await runStartScript();

  const response = await fetch(`${metricsUrl}/metrics`);

  expect(await response.text()).toContain(
    'balam_job_failures_total{name="delete-expired-pushes"} 0',
  );
});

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
  'METRICS_PORT',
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
