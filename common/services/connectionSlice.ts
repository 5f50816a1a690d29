import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, isAppOutdated: false },
  reducers: {
    setIsOffline(state, action: PayloadAction<boolean>) {
      state.isOffline = action.payload;
    },
    setIsAppOutdated(state, action: PayloadAction<boolean>) {
      state.isAppOutdated = action.payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.isOffline,
    selectIsAppOutdated: (state) => state.isAppOutdated,
  },
});

export const { setIsOffline, setIsAppOutdated } = connectionSlice.actions;
export const { selectIsOffline, selectIsAppOutdated } = connectionSlice.selectors;
