import type { Club } from '@balam/contract/clubs';
import { useEffect, useMemo } from 'react';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import type { QueryResult } from '@/common/services/api';
import type { Coordinates } from '@/common/services/deviceServices';
import { clubsApi, useListClubsQuery } from '../services/clubsApi';
import { packClubs, unpackClubs } from '../utils/catalogCopy';

interface ClubCatalog {
  query: QueryResult<Club[]>;
  /** Set while `query` has the clubs of the saved copy. */
  copySize?: { savedCount: number; totalCount: number };
}

/** Loads every club, and keeps a compact copy that stands in while there is no response. */
export function useClubCatalog(origin: Coordinates | undefined): ClubCatalog {
  const dispatch = useAppDispatch();
  const query = useListClubsQuery();
  const { currentData: clubs, fulfilledTimeStamp: fetchedAt } = query;
  const copy = clubsApi.endpoints.getCatalogCopy.useQueryState().currentData;
  const savedRows = clubs ? undefined : copy?.rows;
  const savedClubs = useMemo(() => savedRows && unpackClubs(savedRows), [savedRows]);
  const rows = useMemo(() => clubs && packClubs(clubs, origin), [clubs, origin]);

  useEffect(() => {
    if (!clubs || !rows || !fetchedAt) return;
    const value = { rows, totalCount: clubs.length, fetchedAt };
    dispatch(
      clubsApi.util.upsertQueryEntries([{ endpointName: 'getCatalogCopy', arg: undefined, value }]),
    );
  }, [dispatch, clubs, rows, fetchedAt]);

  if (!copy || !savedClubs) return { query };
  return {
    query: { ...query, currentData: savedClubs, fulfilledTimeStamp: copy.fetchedAt },
    copySize: { savedCount: savedClubs.length, totalCount: copy.totalCount },
  };
}
