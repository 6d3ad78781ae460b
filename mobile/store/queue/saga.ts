import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import { call, delay, fork, put, race, take, type SagaGenerator } from 'typed-redux-saga';
import type { Failure } from '@/services/api';
import { readStored, removeStored, writeStored } from '@/services/storage';
import { callApi } from '../call-api';
import { isWakeUp } from '../device';
import { onChange, read, waitUntil } from '../effects';
import { changeAccepted } from '../reads/slice';
import type { RootState } from '../state';
import {
  changeQueued,
  changeRefused,
  queueRestored,
  queueStalled,
  refusalsSeen,
  type QueuedChange,
  type QueuedRequest,
} from './slice';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
// A change that the server itself fails on must not hold up the others for ever.
const MAX_SERVER_FAULTS = 6;
const SERVER_FAULTS: Failure['code'][] = ['internal_error', 'bad_answer'];
const WORTH_RETRYING: Failure['code'][] = [
  'offline',
  'timeout',
  'unavailable',
  'rate_limited',
  'unauthorized',
  ...SERVER_FAULTS,
];

export type QueueResult = { status: 'sent' | 'queued' } | { status: 'refused'; error: Failure };

const storageKey = (userId: string): string => `queue.${userId}`;
export const forgetQueue = (userId: string): Promise<void> => removeStored(storageKey(userId));

/** Removing or reading something that is gone has had its effect. */
function isAlreadyDone({ name }: QueuedChange, { code }: Failure): boolean {
  return code === 'not_found' && (name === 'deleteBlock' || name === 'readNotification');
}

function* send(change: QueuedChange): SagaGenerator<UnknownAction> {
  let serverFaults = 0;
  for (let pause = FIRST_PAUSE_MS; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
    const outcome = yield* callApi({ name: change.name, input: change.input }, change.id);
    if (outcome.ok) return changeAccepted({ ...change, answer: outcome.data });

    const { error } = outcome;
    if (isAlreadyDone(change, error)) return changeAccepted(change);
    if (SERVER_FAULTS.includes(error.code)) serverFaults += 1;
    if (!WORTH_RETRYING.includes(error.code) || serverFaults === MAX_SERVER_FAULTS)
      return changeRefused({ change, error });

    yield* put(queueStalled());
    const askedPause = (error.problem?.retryAfterSeconds ?? 0) * 1000;
    yield* race([delay(Math.max(pause, askedPause)), take(isWakeUp)]);
  }
}

/** Sends this user's waiting changes one at a time, in order, and keeps them on disk until each is answered. */
export function* runQueue(userId: string): SagaGenerator<void> {
  const stored = yield* call(readStored<QueuedChange[]>, storageKey(userId));
  yield* fork(() =>
    onChange(
      ({ queue }) => queue.waiting,
      (waiting) => call(writeStored, storageKey(userId), waiting),
    ),
  );
  yield* put(queueRestored(stored ?? []));
  while (true) {
    const [first] = yield* read(({ queue }) => queue.waiting);
    if (first) yield* put(yield* send(first));
    else yield* take(changeQueued);
  }
}

export function queueChange(request: QueuedRequest, subject?: string): ReturnType<typeof changeQueued> {
  return changeQueued({ ...request, subject, id: nanoid(), createdAt: new Date().toISOString() });
}

/** Queues a change and waits for the server while there is hope of an answer. A refusal is the caller's to show. */
export function* queueAndWait(request: QueuedRequest, subject: string): SagaGenerator<QueueResult> {
  const { id } = (yield* put(queueChange(request, subject))).payload;
  const isWaiting = ({ queue }: RootState): boolean => queue.waiting.some((change) => change.id === id);
  yield* waitUntil((state) => state.device.isOffline || state.queue.isStalled || !isWaiting(state));
  if (yield* read((state) => isWaiting(state) || !state.session.user)) return { status: 'queued' };

  const refusal = yield* read(({ queue }) => queue.refusals.find(({ change }) => change.id === id));
  if (!refusal) return { status: 'sent' };
  yield* put(refusalsSeen([id]));
  return { status: 'refused', error: refusal.error };
}
