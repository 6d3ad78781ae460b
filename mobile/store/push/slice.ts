import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushPermission } from '@/services/push';

export const pushSlice = createSlice({
  name: 'push',
  /** The permission stays null in a browser. */
  initialState: { permission: null as PushPermission | null },
  reducers: {
    permissionChanged(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
  },
});
export const { permissionChanged } = pushSlice.actions;
