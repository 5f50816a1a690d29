import type { ClubDetail, ClubSlot } from '@balam/contract/clubs';
import type { QueryResult } from '@/common/services/api';
import { getRequestError } from '@/common/services/requestError';
import { useGetClubQuery } from '../services/clubsApi';
import { useStartPartition } from './useStartPartition';

interface ClubState {
  query: QueryResult<ClubDetail>;
  /** The cache can still hold a club that has been deleted. */
  isDeleted: boolean;
  /** The slots that can be chosen now. */
  slots: ClubSlot[];
}

export function useClub(clubId: string): ClubState {
  const query = useGetClubQuery(clubId);
  const isDeleted = getRequestError(query.error)?.code === 'NOT_FOUND';
  const { upcoming } = useStartPartition(query.currentData?.slots);
  return { query, isDeleted, slots: isDeleted ? [] : upcoming };
}
