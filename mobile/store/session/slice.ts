import type { SignIn, User } from '@clickweir/contract';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEnd = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  isRestored: boolean;
  token: string | null;
  user: User | null;
  /** A password change is under way: the old token has ended, and the new one has not arrived. */
  isRenewing: boolean;
  lastEnd: SessionEnd | null;
}

const initialState: SessionState = { isRestored: false, token: null, user: null, isRenewing: false, lastEnd: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, { payload }: PayloadAction<SignIn | null>) => ({ ...state, ...payload, isRestored: true }),
    signedIn: (state, { payload }: PayloadAction<SignIn>) => ({ ...state, ...payload, lastEnd: null }),
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) Object.assign(state.user, payload);
    },
    renewalChanged(state, { payload }: PayloadAction<boolean>) {
      state.isRenewing = payload;
    },
    sessionEnded: (_state, { payload }: PayloadAction<SessionEnd>) => ({
      ...initialState,
      isRestored: true,
      lastEnd: payload,
    }),
  },
});
export const { sessionRestored, signedIn, userChanged, renewalChanged, sessionEnded } = sessionSlice.actions;

/** The server answered 401 to this token. */
export const tokenRefused = createAction<string>('session/tokenRefused');
