import { createSlice, isFulfilled, type PayloadAction } from '@reduxjs/toolkit';
import { getRequestError } from '@/common/services/requestError';
import { authApi } from './authApi';

/**
 * While `locked` or `unlockingByCode`, the session is live but its data stays hidden. While
 * `unreadable`, the phone's storage has not told whether there is a session.
 */
export type SessionStatus =
  'unreadable' | 'signedOut' | 'locked' | 'unlockingByCode' | 'biometricOffer' | 'active';

/** Why the parent is on the sign-in screen. */
export type SignInReason =
  'sessionEnded' | 'accountDeleted' | 'biometricsFailed' | 'biometricsUnavailable';

/** What screens may know of the session. The tokens stay in `SessionStore`. */
interface SessionState {
  status: SessionStatus;
  phone: string;
  isBiometricEnabled: boolean;
  signInReason: SignInReason | null;
  /** A request to delete the account got no response, and no request has succeeded since. */
  isDeletionUnanswered: boolean;
  /** Grows when a refresh token has been queued for revocation. */
  endedSessionCount: number;
}

const initialState: SessionState = {
  status: 'unreadable',
  phone: '',
  isBiometricEnabled: false,
  signInReason: null,
  isDeletionUnanswered: false,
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
  extraReducers: (builder) =>
    builder
      .addMatcher(authApi.endpoints.deleteAccount.matchRejected, (state, { payload }) => {
        if (getRequestError(payload)?.isOutcomeUnknown) state.isDeletionUnanswered = true;
      })
      .addMatcher(isFulfilled, (state) => {
        state.isDeletionUnanswered = false;
      }),
  selectors: {
    selectSession: (state) => state,
    /** A deletion revokes the session, so a refusal confirms one whose response was lost. */
    selectRefusalReason: (state): SignInReason =>
      state.isDeletionUnanswered ? 'accountDeleted' : 'sessionEnded',
  },
});

export const { updateSessionState, countEndedSession } = sessionSlice.actions;
export const { selectSession, selectRefusalReason } = sessionSlice.selectors;
