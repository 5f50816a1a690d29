import { linkRevocationRecordSchema, type LinkRevocationRecord } from '@balam/contract/children';
import { insertRows } from '../../infrastructure/database/bulkWrite.ts';
import type { DatabaseTransaction } from '../../infrastructure/database/transaction.ts';
import {
  rejectUnknownReference,
  type FeedStream,
  type RecordOutcome,
} from '../../infrastructure/feed/stream.ts';
import { hashText } from '../../infrastructure/hash.ts';
import { lockChildren } from '../children/locking.ts';
import { isLinkRevoked, listLinkedParents } from './queries.ts';
import { unlinkChildren } from './unlinking.ts';

async function revokeLink(
  transaction: DatabaseTransaction,
  { childId, phone }: LinkRevocationRecord,
): Promise<RecordOutcome> {
  const phoneHash = hashText(phone);
  if (await isLinkRevoked(transaction, childId, phoneHash)) return 'duplicate';
  await insertRows(transaction, 'linkRevocations', [{ childId, phoneHash }]);

  const linkedParents = await listLinkedParents(transaction, [childId]);
  const parent = linkedParents.find((linkedParent) => linkedParent.phone === phone);
  if (parent) await unlinkChildren(transaction, parent.parentId, [childId]);
  return 'accepted';
}

async function deleteRevocation(
  transaction: DatabaseTransaction,
  { childId, phone }: LinkRevocationRecord,
): Promise<RecordOutcome> {
  const { numDeletedRows } = await transaction
    .deleteFrom('linkRevocations')
    .where('childId', '=', childId)
    .where('phoneHash', '=', hashText(phone))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0 ? 'accepted' : 'duplicate';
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
      const applyRecord = record.deleted ? deleteRevocation : revokeLink;
      outcomes.push(
        knownChildIds.has(record.childId)
          ? await applyRecord(transaction, record)
          : rejectUnknownReference('childId', record.childId),
      );
    }
    return outcomes;
  },
};
