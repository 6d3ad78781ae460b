import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isAnswerTo } from '@/services/answer-checks';
import type { ApiRequest, Failure } from '@/services/api';
import { changeAccepted } from '../reads/slice';
import { sessionEnded } from '../session/slice';

type QueuedRoute = 'createBlock' | 'deleteBlock' | 'labelLead' | 'readNotification' | 'updateMe';
export type QueuedRequest = { [Name in QueuedRoute]: ApiRequest<Name> }[QueuedRoute];

export type QueuedChange = QueuedRequest & {
  id: string;
  createdAt: string;
  /** What the change is about, for telling the user if it is refused. */
  subject?: string;
};

export interface Refusal {
  change: QueuedChange;
  error: Failure;
}

interface QueueState {
  waiting: QueuedChange[];
  /** The first change has failed and is being retried, so all of them wait. */
  isStalled: boolean;
  /** Those that the user has not seen yet. */
  refusals: Refusal[];
}

const initialState: QueueState = { waiting: [], isStalled: false, refusals: [] };

/** Unblocking a block that was itself still waiting names it by the id of that change. */
function undoes(change: QueuedChange, id: string | undefined): change is QueuedChange & ApiRequest<'deleteBlock'> {
  return change.name === 'deleteBlock' && change.input.params.id === id;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueRestored(state, { payload }: PayloadAction<QueuedChange[]>) {
      state.waiting = [...payload, ...state.waiting];
    },
    changeQueued(state, { payload }: PayloadAction<QueuedChange>) {
      state.waiting.push(payload);
    },
    queueStalled(state) {
      state.isStalled = true;
    },
    changeRefused(state, { payload }: PayloadAction<Refusal>) {
      const { id } = payload.change;
      state.waiting = state.waiting.filter((change) => change.id !== id && !undoes(change, id));
      state.refusals.push(payload);
      state.isStalled = false;
    },
    refusalsSeen(state, { payload: ids }: PayloadAction<string[]>) {
      state.refusals = state.refusals.filter(({ change }) => !ids.includes(change.id));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(changeAccepted, (state, { payload: { id, answer } }) => {
        if (!id) return;
        for (const change of state.waiting) {
          if (undoes(change, id) && isAnswerTo('createBlock', answer)) change.input.params.id = answer.id;
        }
        state.waiting = state.waiting.filter((change) => change.id !== id);
        state.isStalled = false;
      }),
});
export const { queueRestored, changeQueued, queueStalled, changeRefused, refusalsSeen } = queueSlice.actions;
