import type { Action } from '@reduxjs/toolkit';
import type { Task } from 'redux-saga';
import { call, cancel, delay, fork, put, race, take, type SagaGenerator } from 'typed-redux-saga';
import { afterPaint } from '@/services/after-paint';
import { cacheAnswer, readCachedAnswer } from '@/services/answer-cache';
import { isAnswerTo } from '@/services/answer-checks';
import { isAnswerLost, type ApiRequest, type Failure } from '@/services/api';
import { mayMeanLostAccess } from '../access/refresh-domains';
import { isWakeUp } from '../device';
import { read, waitUntil } from '../effects';
import { callsToRefresh, extend, isPage, refetch } from './pages';
import {
  changeAccepted,
  keyOfRead,
  readAnswered,
  readAsked,
  readFailed,
  readRestored,
  readSlowed,
  readsOutdated,
  readUnwatched,
  readWatched,
  screenPulled,
  serverRecovered,
} from './slice';

export const REFRESH_EVERY_MS = 10_000;
/** How long a call may take before the screen says how old its data is. */
const SLOW_AFTER_MS = { recentData: 2500, oldData: 1000 };
const OLD_AFTER_MS = 3 * REFRESH_EVERY_MS;

/** The server or the way to it is down, as opposed to a refusal of this one request. */
const isOutage = (failure: Failure | null | undefined): boolean => !!failure && isAnswerLost(failure);

const hasData = (key: string): SagaGenerator<boolean> => read(({ reads }) => reads[key]?.data !== undefined);

/** Brings a read's last answer back from the disk, unless one is in memory. */
export function* restoreRead(userId: string, { name, input }: ApiRequest): SagaGenerator<void> {
  const key = keyOfRead({ name, input });
  if (yield* hasData(key)) return;
  const cached = yield* call(readCachedAnswer, userId, key);
  // An earlier version of the app may have cached another shape.
  if (cached && isAnswerTo(name, cached.data)) yield* put(readRestored({ name, input, ...cached }));
}

function* markWhenSlow(key: string, asOf: number | null): SagaGenerator<void> {
  yield* delay(Date.now() - (asOf ?? 0) > OLD_AFTER_MS ? SLOW_AFTER_MS.oldData : SLOW_AFTER_MS.recentData);
  yield* put(readSlowed(key));
}

function* fetchOnce(userId: string, key: string): SagaGenerator<void> {
  const entry = yield* read(({ reads }) => reads[key]);
  if (!entry) return;
  const { name, input, data, awaited } = entry;
  const isExtending = awaited === 'more' && isPage(data) && data.nextCursor !== null;
  const slowTimer = yield* fork(markWhenSlow, key, entry.asOf);
  const outcome = yield* isExtending ? extend({ name, input }, data) : refetch({ name, input }, data);
  yield* cancel(slowTimer);
  const asOf = Date.now();

  if (outcome.ok) {
    if (!isExtending) void cacheAnswer(userId, key, { data: outcome.data, asOf });
    yield* put(readAnswered({ key, name, answer: outcome.data, asOf }));
    if (isOutage(entry.error)) yield* put(serverRecovered());
    return;
  }
  const isGone = mayMeanLostAccess(outcome.error);
  if (isGone && data !== undefined) void cacheAnswer(userId, key, { data: null, asOf });
  yield* put(readFailed({ key, error: outcome.error, isGone }));
}

function* waitUntilDue(key: string): SagaGenerator<void> {
  const entry = yield* read(({ reads }) => reads[key]);
  // A refusal is not retried by the clock: asking again can spend an ad platform's quota.
  const wasLost = isOutage(entry?.error);
  const periods = [...(entry?.watchers ?? []), wasLost ? REFRESH_EVERY_MS : null].filter((ms) => ms !== null);
  // A long list refreshes less often, which keeps its rate of calls level.
  const timer = periods.length > 0 ? [delay(Math.min(...periods) * callsToRefresh(entry?.data))] : [];
  const isWatchedAgain = (action: Action): boolean => readWatched.match(action) && action.payload.key === key;
  yield* race([take(isWakeUp), take(isWatchedAgain), ...timer, ...(wasLost ? [take(serverRecovered)] : [])]);
  yield* waitUntil(({ device }) => device.isInForeground);
}

function* keepFresh(userId: string, request: ApiRequest): SagaGenerator<void> {
  const key = keyOfRead(request);
  function* fetchAndWait(): SagaGenerator<void> {
    yield* fetchOnce(userId, key);
    yield* waitUntilDue(key);
  }
  const isAsked = (action: Action): boolean => readAsked.match(action) && action.payload.key === key;

  yield* restoreRead(userId, request);
  // Starting a screen's calls would hold up the frame that shows its cached data.
  if (yield* hasData(key)) yield* call(afterPaint);
  // A new reason to fetch cancels the call under way, so the latest always wins.
  while (true)
    yield* race([take([isAsked, screenPulled.match, changeAccepted.match, readsOutdated.match]), call(fetchAndWait)]);
}

/** Does every read: one task for each question that a visible screen asks, for as long as it asks. */
export function* runReads(userId: string): SagaGenerator<void> {
  const tasks = new Map<string, Task>();
  while (true) {
    const entries = yield* read(({ reads }) => reads);
    for (const [key, task] of tasks) {
      if (entries[key]?.watchers.length) continue;
      tasks.delete(key);
      yield* cancel(task);
    }
    for (const [key, entry] of Object.entries(entries)) {
      if (entry.watchers.length > 0 && !tasks.has(key)) tasks.set(key, yield* fork(keepFresh, userId, entry));
    }
    yield* take([readWatched, readUnwatched]);
  }
}
