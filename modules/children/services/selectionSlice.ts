import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { childId: string | null } = { childId: null };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelectedChildId(state, action: PayloadAction<string>) {
      state.childId = action.payload;
    },
  },
  selectors: { selectChildId: (state) => state.childId },
});

export const { setSelectedChildId } = selectionSlice.actions;
export const { selectChildId } = selectionSlice.selectors;
