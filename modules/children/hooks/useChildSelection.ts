import type { Child } from '@balam/contract/children';
import { useSelector } from 'react-redux';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { childrenApi } from '../services/childrenApi';
import { selectChildId, setSelectedChildId } from '../services/selectionSlice';

interface ChildSelection {
  linkedChildren: Child[];
  /** The first child until the parent chooses one. */
  selectedChild: Child | undefined;
  selectChild: (childId: string) => void;
}

/** Reads the cached list of children without requesting it. */
export function useChildSelection(): ChildSelection {
  const dispatch = useAppDispatch();
  const selectedChildId = useSelector(selectChildId);
  const linkedChildren =
    childrenApi.endpoints.listChildren.useQueryState().currentData?.items ?? [];
  return {
    linkedChildren,
    selectedChild: linkedChildren.find(({ id }) => id === selectedChildId) ?? linkedChildren[0],
    selectChild: (childId) => dispatch(setSelectedChildId(childId)),
  };
}
