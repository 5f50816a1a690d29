import { TOGGLE_NAMES, type Child, type ChildSettingsPatch } from '@balam/contract/children';
import type { ServerContext } from '../../infrastructure/context.ts';
import { TOGGLE_COLUMNS } from '../../infrastructure/database/tables/links.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';
import type { LinkKey } from '../children/access.ts';
import { lockChildren } from '../children/locking.ts';
import { getChild } from './linkedChildren.ts';
import { listLinkedChildren, updateLink } from './queries.ts';

export async function updateChildSettings(
  context: ServerContext,
  link: LinkKey,
  patch: ChildSettingsPatch,
): Promise<Child> {
  await runTransaction(context.database, async (transaction) => {
    await lockChildren(transaction, [link.childId]);
    const rows = await listLinkedChildren(transaction, link.parentId);
    const row = rows.find(({ childId }) => childId === link.childId);
    if (!row) throw new ApiError(NOT_FOUND);
    const { lowBalanceThreshold = row.lowBalanceThreshold, notify } = patch;

    // An undefined value leaves its column unchanged.
    await updateLink(transaction, link, {
      lowBalanceThreshold,
      isLowBalanceAlerted: row.walletBalance > lowBalanceThreshold ? false : undefined,
      ...Object.fromEntries(TOGGLE_NAMES.map((name) => [TOGGLE_COLUMNS[name], notify?.[name]])),
    });
  });
  return getChild(context, link);
}
