import { heartbeatRecordSchema, type HeartbeatRecord } from '@balam/contract/attendance';
import { min } from 'date-fns';
import { orderBy, uniqBy } from 'es-toolkit';
import { upsertRows } from '../../infrastructure/database/bulkWrite.ts';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import {
  rejectUnknownReference,
  type FeedBatch,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import { getLocalDate } from '../../infrastructure/schoolTime.ts';
import { recordMissedEntries, type MissedEntry } from './missedEntryAlerts.ts';
import { detectMissedEntries, type Heartbeat } from './missedEntryDetection.ts';

type School = Tables['schools'];

async function lockSchools(
  transaction: DatabaseTransaction,
  schoolIds: string[],
): Promise<Map<string, School>> {
  const schools = await transaction
    .selectFrom('schools')
    .selectAll()
    .where(buildInCondition('id', schoolIds))
    .orderBy('id')
    .forUpdate()
    .execute();
  return new Map(schools.map((school) => [school.id, school]));
}

/** Detection comes first for all schools, so that children are locked only while alerts are written. */
async function evaluateHeartbeats(
  heartbeats: Heartbeat[],
  { transaction, now }: FeedBatch,
): Promise<void> {
  const latestHeartbeats = uniqBy(
    orderBy(heartbeats, ['syncedThrough'], ['desc']),
    ({ schoolId, date }) => `${date} ${schoolId}`,
  );
  const missedEntries: MissedEntry[] = [];
  for (const heartbeat of latestHeartbeats) {
    const childIds = await detectMissedEntries(transaction, heartbeat);
    missedEntries.push(...childIds.map((id) => ({ ...heartbeat, id })));
  }
  if (missedEntries.length > 0) await recordMissedEntries(transaction, missedEntries, now);
}

async function ingestHeartbeats(
  records: HeartbeatRecord[],
  batch: FeedBatch,
): Promise<RecordOutcome[]> {
  const schoolIds = records.map(({ schoolId }) => schoolId);
  const schoolsById = await lockSchools(batch.transaction, schoolIds);
  const changedSchools = new Set<School>();
  const heartbeats: Heartbeat[] = [];

  const outcomes = records.map((record): RecordOutcome => {
    const school = schoolsById.get(record.schoolId);
    if (!school) return rejectUnknownReference('schoolId', record.schoolId);

    const { id: schoolId, timeZone } = school;
    const syncedThrough = min([record.syncedThrough, batch.now]);
    heartbeats.push({
      schoolId,
      timeZone,
      syncedThrough,
      date: getLocalDate(syncedThrough, timeZone),
    });
    if (school.syncedThrough && school.syncedThrough >= syncedThrough) return 'duplicate';

    school.syncedThrough = syncedThrough;
    changedSchools.add(school);
    return 'accepted';
  });

  await upsertRows(batch.transaction, 'schools', [...changedSchools], ['syncedThrough']);
  await evaluateHeartbeats(heartbeats, batch);
  return outcomes;
}

export const heartbeatsStream: FeedStream<HeartbeatRecord> = {
  name: 'heartbeats',
  recordSchema: heartbeatRecordSchema,
  isSlow: true,
  ingestRecords: ingestHeartbeats,
};
