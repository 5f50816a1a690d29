import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    setIsOffline(state, action: PayloadAction<boolean>) {
      state.isOffline = action.payload;
    },
  },
  selectors: { selectIsOffline: (state) => state.isOffline },
});

export const { setIsOffline } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
