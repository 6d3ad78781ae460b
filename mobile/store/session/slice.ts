import type { SignIn, User } from '@clickweir/contract';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEnd = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  isRestored: boolean;
  token: string | null;
  user: User | null;
  /** A password change is under way: the old token has ended, and the new one has not arrived. */
  isRenewing: boolean;
  /** The new password of a change whose answer was lost. It is never stored. */
  unconfirmedPassword: string | null;
  passwordChanges: number;
  lastEnd: SessionEnd | null;
}

const initialState: SessionState = {
  isRestored: false,
  token: null,
  user: null,
  isRenewing: false,
  unconfirmedPassword: null,
  passwordChanges: 0,
  lastEnd: null,
};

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
    passwordAnswerLost(state, { payload }: PayloadAction<string | null>) {
      state.unconfirmedPassword = payload;
    },
    passwordChanged(state, { payload }: PayloadAction<SignIn>) {
      if (state.user?.id !== payload.user.id) return state;
      return { ...state, ...payload, unconfirmedPassword: null, passwordChanges: state.passwordChanges + 1 };
    },
    sessionEnded: (_state, { payload }: PayloadAction<SessionEnd>) => ({
      ...initialState,
      isRestored: true,
      lastEnd: payload,
    }),
  },
});
export const {
  sessionRestored,
  signedIn,
  userChanged,
  renewalChanged,
  passwordAnswerLost,
  passwordChanged,
  sessionEnded,
} = sessionSlice.actions;

/** The server answered 401 to this token. */
export const tokenRefused = createAction<string>('session/tokenRefused');

/** The user has signed out of this token, and the server is to end it. */
export const tokenSignedOut = createAction<string>('session/tokenSignedOut');
