import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushPermission } from '@/services/push';

/** How the last try at telling the server of this phone went. */
type Registration = 'pending' | 'done' | 'failed';

export const pushSlice = createSlice({
  name: 'push',
  /** The permission stays null in a browser. */
  initialState: { permission: null as PushPermission | null, registration: 'pending' as Registration, retries: 0 },
  reducers: {
    permissionChanged(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    registrationChanged(state, { payload }: PayloadAction<Registration>) {
      state.registration = payload;
    },
    registrationRetried(state) {
      state.registration = 'pending';
      state.retries += 1;
    },
  },
});
export const { permissionChanged, registrationChanged, registrationRetried } = pushSlice.actions;
