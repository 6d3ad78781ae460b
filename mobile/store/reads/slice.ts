import { createAction, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import type { CachedAnswer } from '@/services/answer-cache';
import type { ApiRequest, Failure } from '@/services/api';
import { withChange, type Change } from '../changes';
import { sessionEnded } from '../session/slice';

const MAX_UNWATCHED = 40;

export interface Read extends ApiRequest {
  data?: unknown;
  asOf: number | null;
  error: Failure | null;
  /** The call that would replace the data is taking long, so the data may be out of date. */
  isSlow: boolean;
  /** What the user asked for and is waiting on. A refresh by the clock shows as nothing. */
  awaited: 'refresh' | 'more' | null;
  /** One for each visible use: how often it wants fresh data, or null for once. */
  watchers: (number | null)[];
}

export interface Watch extends ApiRequest {
  key: string;
  everyMs: number | null;
}

/** Each question has its own entry, so a slow answer to an earlier one can never replace a newer one. */
export function keyOfRead({ name, input }: ApiRequest): string {
  return JSON.stringify({ name, input });
}

const newRead = (request: ApiRequest): Read => ({
  ...request,
  asOf: null,
  error: null,
  isSlow: false,
  awaited: null,
  watchers: [],
});

function markAwaited(read: Read | undefined, awaited: Read['awaited']): void {
  if (!read?.watchers.length) return;
  read.awaited = awaited;
  if (read.data === undefined) read.error = null;
}

/** The server has accepted a change, sent at once or from the queue. */
export const changeAccepted = createAction<Change>('reads/changeAccepted');
/** Something happened on the server, so that every visible read may be out of date. */
export const readsOutdated = createAction('reads/outdated');
/** A read that an outage had stopped got its answer. */
export const serverRecovered = createAction('reads/serverRecovered');

export const readsSlice = createSlice({
  name: 'reads',
  initialState: {} as Record<string, Read>,
  reducers: {
    readWatched(reads, { payload: { key, everyMs, ...request } }: PayloadAction<Watch>) {
      reads[key] ??= newRead(request);
      reads[key].watchers.push(everyMs);
    },
    readUnwatched(reads, { payload: { key, everyMs } }: PayloadAction<Watch>) {
      const read = reads[key];
      if (!read) return;
      read.watchers.splice(read.watchers.indexOf(everyMs), 1);
      if (read.watchers.length > 0) return;
      Object.assign(read, { awaited: null, error: null, isSlow: false });
      const unwatched = Object.entries(reads).filter(([, { watchers }]) => watchers.length === 0);
      const evicted = sortBy(unwatched, ([, { asOf }]) => -(asOf ?? 0)).slice(MAX_UNWATCHED);
      for (const [evictedKey] of evicted) Reflect.deleteProperty(reads, evictedKey);
    },
    readAsked(reads, { payload }: PayloadAction<{ key: string; awaited: 'refresh' | 'more' }>) {
      markAwaited(reads[payload.key], payload.awaited);
    },
    /** The user pulled the screen down, which asks for everything on it again. */
    screenPulled(reads) {
      for (const read of Object.values(reads)) markAwaited(read, 'refresh');
    },
    readsForgotten(reads, { payload: keys }: PayloadAction<string[]>) {
      for (const key of keys) Object.assign(reads[key] ?? {}, { data: undefined, asOf: null });
    },
    readSlowed(reads, { payload: key }: PayloadAction<string>) {
      if (reads[key]) reads[key].isSlow = true;
    },
    readRestored(reads, { payload: { data, asOf, ...request } }: PayloadAction<CachedAnswer & ApiRequest>) {
      const key = keyOfRead(request);
      reads[key] = { ...(reads[key] ?? newRead(request)), data, asOf };
    },
    readAnswered(
      reads,
      { payload }: PayloadAction<{ key: string; name: ApiRequest['name']; answer: unknown; asOf: number }>,
    ) {
      const read = reads[payload.key];
      if (!read) return;
      // An unchanged answer keeps its identity, so that nothing is drawn again.
      if (!isEqual(original(read).data, payload.answer)) read.data = payload.answer;
      Object.assign(read, { asOf: payload.asOf, error: null, isSlow: false, awaited: null });
    },
    readFailed(
      reads,
      { payload: { key, error, isGone } }: PayloadAction<{ key: string; error: Failure; isGone: boolean }>,
    ) {
      Object.assign(
        reads[key] ?? {},
        { error, isSlow: false, awaited: null },
        isGone && { data: undefined, asOf: null },
      );
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => ({}))
      .addCase(changeAccepted, (reads, { payload: change }) => {
        for (const read of Object.values(reads)) read.data = withChange(original(read), change);
      }),
});
export const {
  readWatched,
  readUnwatched,
  readAsked,
  screenPulled,
  readsForgotten,
  readSlowed,
  readRestored,
  readAnswered,
  readFailed,
} = readsSlice.actions;
