import type { Database } from '@balam/server/infrastructure/database/connection';
import { readEnvironment } from '@balam/server/infrastructure/environment';
import closeWithGrace from 'close-with-grace';
import { renderUnicodeCompact } from 'uqr';
import { z } from 'zod';
import { getDatabaseUrl, openDatabase } from './databases.ts';
import { startExpo, waitForBundler } from './expo.ts';
import { LOOPBACK_HOST } from './httpApps.ts';
import { assertPortsFree, findLanAddress } from './network.ts';
import { startHeartbeats } from './operator/schoolFeed.ts';
import {
  SAMPLE_PHONE,
  SAMPLE_CHILDREN,
  SAMPLE_SCHOOL,
  SECOND_SAMPLE_SCHOOL,
} from './sample-data/children.ts';
import { sendSampleData } from './sample-data/sendSampleData.ts';
import { exitOnSetupError, SetupError } from './setupError.ts';
import { startStack, type Stack } from './stack.ts';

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
    .where('id', 'not in', [SAMPLE_SCHOOL.id, SECOND_SAMPLE_SCHOOL.id])
    .executeTakeFirst();
  if (school) {
    throw new SetupError(
      `The database holds the school "${school.id}", which is not sample data. Set DATABASE_URL to another database.`,
    );
  }
}

function printInstructions({ urls, context }: Stack, phoneUrl: string, previewPort: number): void {
  const [{ cardNumber, birthDate }] = SAMPLE_CHILDREN;
  console.log(`
${renderUnicodeCompact(phoneUrl)}

  Phone (Expo Go)     ${phoneUrl}
  Browser preview     http://localhost:${previewPort}
  Operator simulator  ${urls.simulator}
  API                 ${urls.api}
  Feed token          ${context.settings.feedToken}

  Sign in with ${SAMPLE_PHONE}; the code appears here.
  Add the card ${cardNumber} with the birth date ${birthDate}.
`);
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

  function buildAddresses(host: string): Record<string, string> {
    return {
      EXPO_PUBLIC_API_URL: `http://${host}:${ports.API_PORT}`,
      EXPO_PUBLIC_PHONE_SERVICES_URL: `http://${host}:${ports.PHONE_SERVICES_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    };
  }
  const expoProcesses = [
    startExpo(['dev/phone', '--go'], ports.METRO_PORT, buildAddresses(DEV_HOST)),
    startExpo(['dev/preview', '--localhost'], ports.PREVIEW_PORT, buildAddresses(LOOPBACK_HOST)),
  ];

  const { close } = closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    for (const expoProcess of expoProcesses) expoProcess.kill();
    await Promise.all([...expoProcesses, stack.stop()]);
    await database.destroy();
  });
  void Promise.race(expoProcesses).then(close);

  await Promise.all([ports.METRO_PORT, ports.PREVIEW_PORT].map(waitForBundler));
  printInstructions(stack, `exp://${DEV_HOST}:${ports.METRO_PORT}`, ports.PREVIEW_PORT);
}

await startDevelopment().catch(exitOnSetupError);
