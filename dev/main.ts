import type { Database } from '@balam/server/infrastructure/database/connection';
import { readEnvironment } from '@balam/server/infrastructure/environment';
import closeWithGrace from 'close-with-grace';
import { execa } from 'execa';
import { z } from 'zod';
import { getDatabaseUrl, openDatabase } from './databases.ts';
import { HEADLESS_EXPO_ENVIRONMENT, OFFLINE_EXPO_ENVIRONMENT } from './expo.ts';
import { LOOPBACK_HOST } from './httpApps.ts';
import { assertPortsFree, findLanAddress } from './network.ts';
import { startHeartbeats } from './operator/schoolFeed.ts';
import { SAMPLE_PHONE, SAMPLE_CHILDREN, SAMPLE_SCHOOL } from './sample-data/children.ts';
import { sendSampleData } from './sample-data/sendSampleData.ts';
import { exitOnSetupError, SetupError } from './setupError.ts';
import { startStack } from './stack.ts';

const portSchema = z.coerce.number().int().min(1024).max(65_535);
const devEnvironmentSchema = z.object({
  DEV_HOST: z.string().min(1).default(findLanAddress),
  API_PORT: portSchema.default(3000),
  SIMULATOR_PORT: portSchema.default(3001),
  PHONE_SERVICES_PORT: portSchema.default(3002),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
});

/** The simulator signs anyone in and invents money, so it must never run on real data. */
async function assertSampleDatabase(database: Database): Promise<void> {
  const tables = await database.introspection.getTables();
  if (!tables.some(({ name }) => name === 'schools')) return;

  const school = await database
    .selectFrom('schools')
    .select('id')
    .where('id', '!=', SAMPLE_SCHOOL.id)
    .executeTakeFirst();
  if (school) {
    throw new SetupError(
      `The database holds the school "${school.id}", which is not sample data. Set DATABASE_URL to another database.`,
    );
  }
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  const { DEV_HOST, ...ports } = readEnvironment(devEnvironmentSchema);
  await assertPortsFree(ports);

  const database = await openDatabase(databaseUrl, assertSampleDatabase);
  const stack = await startStack({
    database,
    clock: { getNow: () => new Date() },
    ports: {
      api: ports.API_PORT,
      simulator: ports.SIMULATOR_PORT,
      phoneServices: ports.PHONE_SERVICES_PORT,
    },
    publicHost: DEV_HOST,
    onSms: ({ phone, text }) => console.log(`SMS to ${phone}: ${text}`),
  });
  await sendSampleData(stack.simulator);
  startHeartbeats(stack.simulator);

  const [{ cardNumber, birthDate }] = SAMPLE_CHILDREN;
  console.log(`
  Browser preview     http://localhost:${ports.PREVIEW_PORT}
  Phone (Expo Go)     exp://${DEV_HOST}:${ports.METRO_PORT}
  Operator simulator  ${stack.urls.simulator}
  API                 ${stack.urls.api}

  Sign in with ${SAMPLE_PHONE}; the code appears here.
  Add the card ${cardNumber} with the birth date ${birthDate}.
`);

  function buildAddresses(host: string): Record<string, string> {
    return {
      EXPO_PUBLIC_API_URL: `http://${host}:${ports.API_PORT}`,
      EXPO_PUBLIC_PHONE_SERVICES_URL: `http://${host}:${ports.PHONE_SERVICES_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    };
  }
  const expoProcesses = [
    execa('expo', ['start', 'dev/phone', '--go', '--port', String(ports.METRO_PORT)], {
      env: { ...OFFLINE_EXPO_ENVIRONMENT, ...buildAddresses(DEV_HOST) },
      stdio: 'inherit',
      reject: false,
    }),
    execa('expo', ['start', 'dev/preview', '--localhost', '--port', String(ports.PREVIEW_PORT)], {
      env: { ...HEADLESS_EXPO_ENVIRONMENT, ...buildAddresses(LOOPBACK_HOST) },
      stdio: ['ignore', 'ignore', 'inherit'],
      reject: false,
    }),
  ];

  const { close } = closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    for (const expoProcess of expoProcesses) expoProcess.kill();
    await Promise.all([...expoProcesses, stack.stop()]);
    await database.destroy();
  });
  // Expo's terminal interface consumes Ctrl-C and exits, which ends everything else.
  await Promise.race(expoProcesses);
  close();
}

await startDevelopment().catch(exitOnSetupError);
