import type { TopUp } from '@balam/contract/topUps';
import { useEffect } from 'react';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { api, type QueryResult } from '@/common/services/api';
import { topUpsApi, useGetTopUpQuery } from '../services/topUpsApi';

const POLL_INTERVAL_MS = 2000;

/** Polls until the top-up succeeds. It also polls a failed one, which a late success overrides. */
export function usePolledTopUp(topUpId: string): QueryResult<TopUp> {
  const dispatch = useAppDispatch();
  const status = topUpsApi.endpoints.getTopUp.useQueryState(topUpId).currentData?.status;

  useEffect(() => {
    if (status === 'succeeded' || status === 'failed') dispatch(api.util.invalidateTags(['Money']));
  }, [status, dispatch]);

  return useGetTopUpQuery(topUpId, {
    pollingInterval: status === 'succeeded' ? 0 : POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
}
