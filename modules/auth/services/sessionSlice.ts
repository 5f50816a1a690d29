import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionStatus = 'signedOut' | 'active';

interface SessionState {
  status: SessionStatus;
}

const initialState: SessionState = { status: 'signedOut' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    updateSessionState: (state, action: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectSessionStatus: (state) => state.status },
});

export const { updateSessionState } = sessionSlice.actions;
export const { selectSessionStatus } = sessionSlice.selectors;
