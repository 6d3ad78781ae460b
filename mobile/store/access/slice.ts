import unionBy from 'lodash/unionBy';
import type { Role } from '@clickweir/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/slice';

/** The user's role on a domain is no longer what it was. `after` is null when they have lost the domain. */
export interface AccessChange {
  domainId: string;
  hostname: string;
  before: Role;
  after: Role | null;
}

export const accessSlice = createSlice({
  name: 'access',
  initialState: { unseen: [] as AccessChange[] },
  reducers: {
    accessChanged(state, { payload: changes }: PayloadAction<AccessChange[]>) {
      // An owner loses a domain only by deleting it or handing it over, which is no news to them.
      const news = changes.filter(({ before }) => before !== 'owner');
      state.unseen = unionBy(news, state.unseen, 'domainId');
    },
    accessChangesSeen: () => ({ unseen: [] }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({ unseen: [] })),
});

export const { accessChanged, accessChangesSeen } = accessSlice.actions;
