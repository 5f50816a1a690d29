import { MAX_FEED_DELAY_MS } from '@balam/contract/health';
import { pushPlatformSchema } from '@balam/contract/notifications';
import { differenceInSeconds, subMilliseconds } from 'date-fns';
import { Gauge, Registry } from 'prom-client';
import type { ServerContext } from '../../infrastructure/context.ts';
import { OPERATOR_CHANNELS } from '../../infrastructure/outbox/operatorOutbox.ts';
import { runWithTimeout } from '../../infrastructure/timeout.ts';
import {
  countSchoolsSyncedBefore,
  listChannelBacklogs,
  summarizePendingTopUps,
} from './queries.ts';

const DATABASE_TIMEOUT_MS = 3000;

const HELP_TEXTS = {
  balam_database_up: 'Whether MySQL answered the queries of this scrape',
  balam_outbox_rows: 'Queued pushes and operator calls',
  balam_outbox_age_seconds: 'How long the most overdue row has been due',
  balam_outbox_max_attempts: 'The most attempts that a queued row has had',
  balam_delayed_schools: 'Schools whose last heartbeat is over 10 minutes old',
  balam_pending_topups: 'Top-ups that await the result of their payment',
  balam_pending_topup_age_seconds: 'The age of the oldest pending top-up',
};

type Sample = [name: keyof typeof HELP_TEXTS, value: number, labels?: Record<string, string>];

function calculateAgeSeconds(instant: Date | null | undefined, now: Date): number {
  return Math.max(0, differenceInSeconds(now, instant ?? now));
}

async function readSamples({ database, clock }: ServerContext): Promise<Sample[]> {
  const now = clock.getNow();
  const [delayedSchoolCount, topUps, ...backlogs] = await Promise.all([
    countSchoolsSyncedBefore(database, subMilliseconds(now, MAX_FEED_DELAY_MS)),
    summarizePendingTopUps(database),
    listChannelBacklogs(database, 'pushOutbox'),
    listChannelBacklogs(database, 'operatorOutbox'),
  ]);

  function listChannelSamples(channel: string): Sample[] {
    const backlog = backlogs.flat().find((candidate) => candidate.channel === channel);
    return [
      ['balam_outbox_rows', backlog?.rowCount ?? 0, { channel }],
      ['balam_outbox_age_seconds', calculateAgeSeconds(backlog?.earliestDueAt, now), { channel }],
      ['balam_outbox_max_attempts', backlog?.maxAttemptCount ?? 0, { channel }],
    ];
  }

  return [
    ['balam_database_up', 1],
    ['balam_delayed_schools', delayedSchoolCount],
    ['balam_pending_topups', topUps.topUpCount],
    ['balam_pending_topup_age_seconds', calculateAgeSeconds(topUps.earliestCreatedAt, now)],
    ...[...pushPlatformSchema.options, ...OPERATOR_CHANNELS].flatMap(listChannelSamples),
  ];
}

/** Reads the state that all instances share. Without MySQL, the only gauge is `balam_database_up`. */
export async function readDatabaseGauges(context: ServerContext): Promise<Registry> {
  const samples = await runWithTimeout(DATABASE_TIMEOUT_MS, () => readSamples(context)).catch(
    (error: unknown): Sample[] => {
      context.logger.error({ err: error }, 'Cannot read the database gauges');
      return [['balam_database_up', 0]];
    },
  );

  const registry = new Registry();
  for (const [name, value, labels = {}] of samples) {
    const options = { name, help: HELP_TEXTS[name], labelNames: Object.keys(labels) };
    const gauge =
      registry.getSingleMetric(name) ?? new Gauge({ ...options, registers: [registry] });
    (gauge as Gauge).set(labels, value);
  }
  return registry;
}
