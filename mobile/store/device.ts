import NetInfo from '@react-native-community/netinfo';
import { createSlice, type Action, type PayloadAction } from '@reduxjs/toolkit';
import { AccessibilityInfo, AppState } from 'react-native';
import { call, fork, put, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import { dispatchFrom } from './dispatch-from';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOffline: false, isInForeground: true, reducesMotion: false },
  reducers: {
    /** The system's word on the network. */
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isOffline = !isConnected;
    },
    /** What the latest call found. */
    reachChanged(state, { payload: canReach }: PayloadAction<boolean>) {
      state.isOffline = !canReach;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isInForeground = payload;
    },
    motionChanged(state, { payload }: PayloadAction<boolean>) {
      state.reducesMotion = payload;
    },
  },
});
export const { networkChanged, reachChanged, foregroundChanged, motionChanged } = deviceSlice.actions;

/** The network or the user is back, so whatever was waiting should try again. */
export function isWakeUp(action: Action): boolean {
  return (networkChanged.match(action) || foregroundChanged.match(action)) && action.payload;
}

function* readMotionSetting(): SagaGenerator<void> {
  yield* put(motionChanged(yield* call(() => AccessibilityInfo.isReduceMotionEnabled())));
}

export function* watchDevice(): SagaGenerator<void> {
  yield* fork(readMotionSetting);
  yield* takeLatest(foregroundChanged, readMotionSetting);
  // NetInfo would probe a third party's server. Our own calls tell whether ours can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  yield* dispatchFrom((dispatch) => {
    let wasConnected = true;
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null || isConnected === wasConnected) return;
      wasConnected = isConnected;
      dispatch(networkChanged(isConnected));
    });
    // Read together with subscribing: an app that is still starting can come to the front at any moment.
    dispatch(foregroundChanged(AppState.currentState !== 'background'));
    const appState = AppState.addEventListener('change', (status) => {
      // iOS is "inactive" under a system prompt, with the app still in view.
      if (status !== 'inactive') dispatch(foregroundChanged(status === 'active'));
    });
    return () => {
      stopNetInfo();
      appState.remove();
    };
  });
}
