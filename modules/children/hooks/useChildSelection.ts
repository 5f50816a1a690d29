import { getDisplayName } from '@balam/contract/childNames';
import type { Child } from '@balam/contract/children';
import { useSelector } from 'react-redux';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { childrenApi } from '../services/childrenApi';
import { saveSelection, selectChildId } from '../services/selectionSlice';

interface ChildSelection {
  linkedChildren: Child[];
  /** The epoch time at which `linkedChildren` arrived. */
  fetchedAt: number;
  getChildName: (child: Child) => string;
  /** The first child until the parent chooses one. */
  selectedChild: Child | undefined;
  selectChild: (childId: string) => void;
}

/** Reads the cached list of children without requesting it. */
export function useChildSelection(): ChildSelection {
  const dispatch = useAppDispatch();
  const selectedChildId = useSelector(selectChildId);
  const { currentData, fulfilledTimeStamp = 0 } =
    childrenApi.endpoints.listChildren.useQueryState();
  const linkedChildren = currentData?.items ?? [];
  return {
    linkedChildren,
    fetchedAt: fulfilledTimeStamp,
    getChildName: (child) => getDisplayName(child, linkedChildren),
    selectedChild: linkedChildren.find(({ id }) => id === selectedChildId) ?? linkedChildren[0],
    selectChild: (childId) => dispatch(saveSelection(childId)),
  };
}
