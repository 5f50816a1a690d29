import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The steps of a registration: getting a token from the `device`, and sending it to the `server`. */
export type RegistrationStep = 'device' | 'server';

const initialState: Record<RegistrationStep, boolean> = { device: false, server: false };

/** Whether the last attempt at each step failed. */
export const pushStatusSlice = createSlice({
  name: 'pushStatus',
  initialState,
  reducers: {
    setStepResult(state, action: PayloadAction<{ step: RegistrationStep; hasFailed: boolean }>) {
      state[action.payload.step] = action.payload.hasFailed;
    },
  },
  selectors: {
    selectFailedStep(state): RegistrationStep | null {
      if (state.device) return 'device';
      return state.server ? 'server' : null;
    },
  },
});

export const { setStepResult } = pushStatusSlice.actions;
export const { selectFailedStep } = pushStatusSlice.selectors;
