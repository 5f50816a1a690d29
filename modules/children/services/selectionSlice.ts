import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import type { AppThunk } from '@/common/services/thunks';
import { countEndedSession } from '@/modules/auth/services/sessionSlice';

const initialState: { childId: string | null } = { childId: null };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelectedChildId(state, action: PayloadAction<string | null>) {
      state.childId = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(countEndedSession, () => initialState),
  selectors: { selectChildId: (state) => state.childId },
});

const { setSelectedChildId } = selectionSlice.actions;
export const { selectChildId } = selectionSlice.selectors;

export function saveSelection(childId: string): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(setSelectedChildId(childId));
    services.keyValueStorage.setItem(STORAGE_KEYS.selectedChild, childId).catch(console.warn);
  };
}

export function deselectChildren(childIds: string[]): AppThunk {
  return async (dispatch, _getState, { services: { keyValueStorage } }) => {
    const selectedId = await keyValueStorage.getItem(STORAGE_KEYS.selectedChild);
    if (selectedId === null || !childIds.includes(selectedId)) return;
    dispatch(setSelectedChildId(null));
    await keyValueStorage.multiRemove([STORAGE_KEYS.selectedChild]);
  };
}

export function restoreSelection(): AppThunk {
  return async (dispatch, _getState, { services: { keyValueStorage } }) => {
    dispatch(setSelectedChildId(await keyValueStorage.getItem(STORAGE_KEYS.selectedChild)));
  };
}
