import { combineSlices } from '@reduxjs/toolkit';
import { accessSlice } from './access/slice';
import { deviceSlice } from './device';
import { preferencesSlice } from './preferences';
import { pushSlice } from './push/slice';
import { queueSlice } from './queue/slice';
import { readsSlice } from './reads/slice';
import { sessionSlice } from './session/slice';

export const rootReducer = combineSlices(
  accessSlice,
  deviceSlice,
  preferencesSlice,
  pushSlice,
  queueSlice,
  readsSlice,
  sessionSlice,
);
export type RootState = ReturnType<typeof rootReducer>;
