import type { Child } from '@balam/contract/children';
import type { List } from '@balam/contract/route';
import { rewriteCachedResponses } from '@/common/services/cacheSync';
import type { CachedResponse } from '@/common/services/responseCache';
import type { AppThunk } from '@/common/services/thunks';
import { deselectChildren } from './selectionSlice';

/** Takes the children out of the list, and drops any other response that has one of their ids. */
function omitChildren(response: CachedResponse, childIds: string[]): CachedResponse | null {
  const { endpointName, originalArgs, data } = response;
  if (endpointName === 'listChildren') {
    const { items } = data as List<Child>;
    return { ...response, data: { items: items.filter(({ id }) => !childIds.includes(id)) } };
  }
  const json = JSON.stringify([originalArgs, data]);
  return childIds.some((id) => json.includes(JSON.stringify(id))) ? null : response;
}

/** Removes unlinked children from the phone without a request. Their siblings' data stays. */
export function removeChildData(childIds: string[]): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await Promise.all([
      dispatch(rewriteCachedResponses((response) => omitChildren(response, childIds))),
      dispatch(deselectChildren(childIds)),
      services.pushChannel.dismissNotifications(),
    ]);
  };
}
