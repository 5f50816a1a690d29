import type { PushPlatform } from '@balam/contract/notifications';
import type { Selectable } from 'kysely';
import { buildInCondition } from '../../infrastructure/database/conditions.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Tables } from '../../infrastructure/database/tables/index.ts';
import { TOGGLE_COLUMNS } from '../../infrastructure/database/tables/links.ts';

/** A parent's link to a child, with that parent's devices. */
export interface Recipient extends Omit<Selectable<Tables['parentChildren']>, 'linkedAt'> {
  devices: { sessionId: number; platform: PushPlatform }[];
}

export async function findRecipientsByChild(
  database: Database,
  childIds: string[],
): Promise<Map<string, Recipient[]>> {
  const rows = await database
    .selectFrom('parentChildren')
    .leftJoin('pushTokens', 'pushTokens.parentId', 'parentChildren.parentId')
    .select([
      'childId',
      'parentChildren.parentId',
      'sessionId',
      'platform',
      'lowBalanceThreshold',
      'isLowBalanceAlerted',
      'missedEntryAlertDate',
    ])
    .select(Object.values(TOGGLE_COLUMNS))
    .where(buildInCondition('childId', childIds))
    .execute();

  const recipientsByChild = new Map<string, Recipient[]>();
  for (const link of rows) {
    const { sessionId, platform } = link;
    const recipients = recipientsByChild.get(link.childId) ?? [];
    const devices = sessionId !== null && platform !== null ? [{ sessionId, platform }] : [];
    const recipient = recipients.find(({ parentId }) => parentId === link.parentId);
    if (recipient) recipient.devices.push(...devices);
    else recipients.push(Object.assign(link, { devices }));
    recipientsByChild.set(link.childId, recipients);
  }
  return recipientsByChild;
}
