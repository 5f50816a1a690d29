import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** While `locked` or `unlockingByCode`, the session is live but its data stays hidden. */
export type SessionStatus =
  'signedOut' | 'locked' | 'unlockingByCode' | 'biometricOffer' | 'active';

/** What screens may know of the session. The tokens stay in `SessionStore`. */
interface SessionState {
  status: SessionStatus;
  phone: string;
  isBiometricEnabled: boolean;
  /** The last session ended because the server refused it. */
  wasRefused: boolean;
  /** Grows when a refresh token has been queued for revocation. */
  endedSessionCount: number;
}

const initialState: SessionState = {
  status: 'signedOut',
  phone: '',
  isBiometricEnabled: false,
  wasRefused: false,
  endedSessionCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    updateSessionState: (state, action: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...action.payload,
    }),
    countEndedSession(state) {
      state.endedSessionCount++;
    },
  },
  selectors: { selectSession: (state) => state },
});

export const { updateSessionState, countEndedSession } = sessionSlice.actions;
export const { selectSession } = sessionSlice.selectors;
