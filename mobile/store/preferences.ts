import type { Locale, PushData } from '@clickweir/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { deviceLocale } from '@/i18n';
import type { RangeChoice } from './dates';

/** Choices that belong to this device. They outlive a restart. */
export interface Preferences {
  /** The language while no one is signed in. */
  locale: Locale;
  /** Picked on Sign in, for the account that signs in next. */
  pickedLocale: Locale | null;
  range: RangeChoice;
  activeDomainId: string | null;
  lockEnabled: boolean;
  /** Android cannot tell a refusal from a question that was never put. */
  askedForPush: boolean;
  /** Android can deliver a tap on a push again after a relaunch. */
  lastOpenedPush: string | null;
  /** A mail's link led to it. It is kept over signing in, which may end in another tab. */
  alertToOpen: PushData | null;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    locale: deviceLocale(),
    pickedLocale: null,
    range: '7d',
    activeDomainId: null,
    lockEnabled: false,
    askedForPush: false,
    lastOpenedPush: null,
    alertToOpen: null,
  }),
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
});
export const { preferencesChanged } = preferencesSlice.actions;
