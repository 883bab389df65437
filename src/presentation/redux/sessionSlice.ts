import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Role } from '../../data/api/generated/types';

interface SessionState {
  /** "signedOut" shows Welcome, and "guest" shows the fan's tabs without an account. */
  status: 'signedOut' | 'guest' | 'signedIn';
  activeRole: Role;
  /** Changing it closes the screens that the previous account opened. */
  signOutCount: number;
}

const initialState: SessionState = {
  status: 'signedOut',
  activeRole: 'fan',
  signOutCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startGuestSession(state) {
      state.status = 'guest';
    },
    endGuestSession(state) {
      state.status = 'signedOut';
    },
    startSession(state, action: PayloadAction<Role>) {
      state.status = 'signedIn';
      state.activeRole = action.payload;
    },
    switchRole(state, action: PayloadAction<Role>) {
      state.activeRole = action.payload;
    },
    endSession: state => ({
      ...initialState,
      signOutCount: state.signOutCount + 1,
    }),
  },
  selectors: {
    selectIsSignedIn: state => state.status === 'signedIn',
    selectIsWelcomeVisible: state => state.status === 'signedOut',
    selectActiveRole: state => state.activeRole,
    selectSignOutCount: state => state.signOutCount,
  },
});

export const {
  startGuestSession,
  endGuestSession,
  startSession,
  switchRole,
  endSession,
} = sessionSlice.actions;
export const {
  selectIsSignedIn,
  selectIsWelcomeVisible,
  selectActiveRole,
  selectSignOutCount,
} = sessionSlice.selectors;
