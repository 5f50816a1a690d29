import { linkRevocationRecordSchema, type LinkRevocationRecord } from '@balam/contract/children';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import {
  rejectUnknownReference,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import { lockChildren } from '../children/locking.ts';
import { listLinkedParents } from './queries.ts';
import { deleteRevocation, insertRevocation } from './revocationQueries.ts';
import { unlinkChildren } from './unlinking.ts';

async function revokeLink(
  transaction: DatabaseTransaction,
  { childId, phone }: LinkRevocationRecord,
): Promise<RecordOutcome> {
  if (!(await insertRevocation(transaction, { childId, phone }))) return 'duplicate';

  const linkedParents = await listLinkedParents(transaction, [childId]);
  const parent = linkedParents.find((linkedParent) => linkedParent.phone === phone);
  if (parent) await unlinkChildren(transaction, parent.parentId, [childId]);
  return 'accepted';
}

async function cancelRevocation(
  transaction: DatabaseTransaction,
  record: LinkRevocationRecord,
): Promise<RecordOutcome> {
  return (await deleteRevocation(transaction, record)) ? 'accepted' : 'duplicate';
}

export const linkRevocationsStream: FeedStream<LinkRevocationRecord> = {
  name: 'link-revocations',
  recordSchema: linkRevocationRecordSchema,
  acceptsDeletions: true,
  async ingestRecords(records, { transaction }) {
    const knownChildIds = await lockChildren(
      transaction,
      records.map((record) => record.childId),
    );
    const outcomes: RecordOutcome[] = [];
    for (const record of records) {
      const applyRecord = record.deleted ? cancelRevocation : revokeLink;
      outcomes.push(
        knownChildIds.has(record.childId)
          ? await applyRecord(transaction, record)
          : rejectUnknownReference('childId', record.childId),
      );
    }
    return outcomes;
  },
};
