import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { isAnswerTo } from '@/services/answer-checks';
import type { ApiRequest, Failure } from '@/services/api';
import { mayCall } from '../access/may-call';
import { accessChanged } from '../access/slice';
import { changeAccepted } from '../reads/slice';
import { sessionEnded } from '../session/slice';

export type BulkRoute = 'blockAddresses' | 'allowAddresses';
type QueuedRoute =
  | BulkRoute
  | 'createBlock'
  | 'updateBlock'
  | 'deleteBlock'
  | 'removeBlocks'
  | 'labelLead'
  | 'labelConversion'
  | 'readNotification'
  | 'updateMe';
export type QueuedRequest = { [Name in QueuedRoute]: ApiRequest<Name> }[QueuedRoute];

type NewChange = QueuedRequest & {
  id: string;
  createdAt: string;
  /** What the change is about, for telling the user if it is refused. */
  subject?: string;
  /** Left out for a change to the user's own account or notifications. */
  domainId?: string;
};

/** `place` orders the queue: the time of the change, but always after those that were already waiting. */
export type QueuedChange = NewChange & { place: number };

/** A change that waits, or with `error` one that was refused. */
export interface QueueEntry {
  change: QueuedChange;
  error?: Failure;
}

export type Refusal = Required<QueueEntry>;

interface QueueState {
  waiting: QueuedChange[];
  /** The first change has failed and is being retried, so all of them wait. */
  isStalled: boolean;
  /** Those that the user has not seen yet. */
  refusals: Refusal[];
}

const initialState: QueueState = { waiting: [], isStalled: false, refusals: [] };

/** A change to a block that was itself still waiting names it by the id of the change that adds it. */
function isOfBlock(
  change: QueuedChange,
  id: string | undefined,
): change is QueuedChange & { name: 'deleteBlock' | 'updateBlock' } {
  return (change.name === 'deleteBlock' || change.name === 'updateBlock') && change.input.params.id === id;
}

/** A change of many addresses is accepted even though some of them are refused. */
function refusalsWithin(change: QueuedChange | undefined, answer: unknown): Refusal[] {
  if (change?.name !== 'blockAddresses' && change?.name !== 'allowAddresses') return [];
  if (!isAnswerTo(change.name, answer)) return [];
  return Object.entries(groupBy(answer.refused, 'code')).map(([code, refused]) => ({
    change: { ...change, id: `${change.id}-${code}`, subject: refused.map(({ address }) => address).join(', ') },
    error: { code: code as Failure['code'] },
  }));
}

function refuse(state: QueueState, refusal: Refusal): void {
  const { id } = refusal.change;
  if (!state.waiting.some((change) => change.id === id)) return;
  state.waiting = state.waiting.filter((change) => change.id !== id && !isOfBlock(change, id));
  state.refusals.push(refusal);
  state.isStalled = false;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** Storage holds these new or altered entries, and no longer those. */
    queueMerged(state, { payload: { news, goneIds } }: PayloadAction<{ news: QueueEntry[]; goneIds: string[] }>) {
      const outdated = new Set([...goneIds, ...news.map(({ change }) => change.id)]);
      const firstId = state.waiting[0]?.id;
      const waiting = state.waiting.filter(({ id }) => !outdated.has(id));
      state.refusals = state.refusals.filter(({ change }) => !outdated.has(change.id));
      for (const { change, error } of news) {
        if (error) state.refusals.push({ change, error });
        else waiting.push(change);
      }
      state.waiting = sortBy(waiting, ['place', 'id']);
      state.isStalled &&= state.waiting[0]?.id === firstId;
    },
    changeQueued(state, { payload }: PayloadAction<NewChange>) {
      const place = Math.max(Date.parse(payload.createdAt), (state.waiting.at(-1)?.place ?? 0) + 1);
      state.waiting.push({ ...payload, place });
    },
    queueStalled(state) {
      state.isStalled = state.waiting.length > 0;
    },
    changeRefused: (state, { payload }: PayloadAction<Refusal>) => refuse(state, payload),
    refusalsSeen(state, { payload: ids }: PayloadAction<string[]>) {
      state.refusals = state.refusals.filter(({ change }) => !ids.includes(change.id));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(accessChanged, (state, { payload }) => {
        for (const { domainId, after } of payload) {
          const error: Failure = { code: after ? 'role_required' : 'access_ended' };
          const barred = state.waiting.filter(
            (change) => change.domainId === domainId && !(after && mayCall(change.name, after)),
          );
          for (const change of barred) refuse(state, { change, error });
        }
      })
      .addCase(changeAccepted, (state, { payload: { id, answer } }) => {
        if (!id) return;
        const accepted = state.waiting.find((change) => change.id === id);
        state.refusals.push(...refusalsWithin(accepted, answer));
        for (const change of state.waiting) {
          if (isOfBlock(change, id) && isAnswerTo('createBlock', answer)) change.input.params.id = answer.id;
        }
        state.waiting = state.waiting.filter((change) => change.id !== id);
        state.isStalled = false;
      }),
});
export const { queueMerged, changeQueued, queueStalled, changeRefused, refusalsSeen } = queueSlice.actions;
