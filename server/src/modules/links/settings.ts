import type { Child, ChildSettingsPatch } from '@balam/contract/children';
import type { ServerContext } from '../../infrastructure/context.ts';
import { runTransaction } from '../../infrastructure/database/transaction.ts';
import type { LinkKey } from '../children/access.ts';
import { lockChildren } from '../children/locking.ts';
import { getChild } from './linkedChildren.ts';
import { updateLink } from './queries.ts';

export async function updateChildSettings(
  context: ServerContext,
  link: LinkKey,
  patch: ChildSettingsPatch,
): Promise<Child> {
  await runTransaction(context.database, async (transaction) => {
    await lockChildren(transaction, [link.childId]);
    const child = await getChild({ ...context, database: transaction }, link);
    const { lowBalanceThreshold = child.lowBalanceThreshold, notify } = patch;

    // An undefined value leaves its column unchanged.
    await updateLink(transaction, link, {
      lowBalanceThreshold,
      isLowBalanceAlerted: child.balances.wallet > lowBalanceThreshold ? false : undefined,
      notifyEntryExit: notify?.entryExit,
      notifySpending: notify?.spending,
      notifyLowBalance: notify?.lowBalance,
      notifyLibrary: notify?.library,
    });
  });
  return getChild(context, link);
}
