import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import { call, delay, put, race, take, type SagaGenerator } from 'typed-redux-saga';
import type { Failure } from '@/services/api';
import { askForTurn } from '@/services/tab-turns';
import { mayMeanLostAccess, refreshDomains } from '../access/refresh-domains';
import { CALL_TIMEOUT_MS, callApi } from '../call-api';
import { isWakeUp } from '../device';
import { read, waitUntil } from '../effects';
import { changeAccepted, serverRecovered } from '../reads/slice';
import type { RootState } from '../state';
import { leaveReceipt } from './receipts';
import {
  changeQueued,
  changeRefused,
  queueStalled,
  refusalsSeen,
  type QueuedChange,
  type QueuedRequest,
} from './slice';
import { keepQueueStored, type SyncQueue } from './stored';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
const LONGEST_TURN_MS = CALL_TIMEOUT_MS + 1000;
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

export type QueueResult = { status: 'sent' | 'queued'; answer?: unknown } | { status: 'refused'; error: Failure };

const selectFirst = ({ queue }: RootState): QueuedChange | undefined => queue.waiting[0];

/** Removing or reading something that is gone has had its effect. */
function isAlreadyDone({ name }: QueuedChange, { code }: Failure): boolean {
  return code === 'not_found' && (name === 'deleteBlock' || name === 'readNotification');
}

/** Does the work while no other tab does. A tab that the browser has frozen in its turn is not waited for. */
function* inTurn<Result>(work: () => SagaGenerator<Result>): SagaGenerator<Result> {
  const turn = askForTurn('queue');
  try {
    yield* race([call(() => turn.started), delay(LONGEST_TURN_MS)]);
    return yield* work();
  } finally {
    turn.end();
  }
}

/** Tries the first change until it is answered, here or in another tab. */
function* send(userId: string, id: string, sync: SyncQueue): SagaGenerator<void> {
  let serverFaults = 0;

  function settlementOf(change: QueuedChange, error: Failure): UnknownAction | null {
    if (isAlreadyDone(change, error)) return changeAccepted(change);
    if (SERVER_FAULTS.includes(error.code)) serverFaults += 1;
    const hasHope = WORTH_RETRYING.includes(error.code) && serverFaults < MAX_SERVER_FAULTS;
    return hasHope ? null : changeRefused({ change, error });
  }

  function* settle(settlement: UnknownAction): SagaGenerator<null> {
    if (changeAccepted.match(settlement)) yield* call(leaveReceipt, userId, id, settlement.payload.answer);
    yield* put(settlement);
    yield* sync();
    return null;
  }

  /** Gives the failure, if it calls for another try. */
  function* tryOnce(): SagaGenerator<Failure | null> {
    yield* sync();
    const change = yield* read(selectFirst);
    if (change?.id !== id) return null;
    const outcome = yield* callApi({ name: change.name, input: change.input }, id);
    if (outcome.ok) return yield* settle(changeAccepted({ ...change, answer: outcome.data }));
    if (change.domainId && mayMeanLostAccess(outcome.error)) {
      // If access was lost, this refuses every change of that domain, so the others are never sent.
      yield* refreshDomains();
      yield* sync();
      if ((yield* read(selectFirst))?.id !== id) return null;
    }
    const settlement = settlementOf(change, outcome.error);
    return settlement ? yield* settle(settlement) : outcome.error;
  }

  for (let pause = FIRST_PAUSE_MS; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
    const error = yield* inTurn(tryOnce);
    if (!error) return;
    yield* put(queueStalled());
    const askedPause = (error.problem?.retryAfterSeconds ?? 0) * 1000;
    yield* race([
      delay(Math.max(pause, askedPause)),
      take([isWakeUp, serverRecovered.match]),
      waitUntil((state) => selectFirst(state)?.id !== id),
    ]);
  }
}

/** The tab that made a change gets the first try, because its screen is the one that wants the answer. */
function* waitForOtherTabsChange(): SagaGenerator<void> {
  yield* waitUntil((state) => selectFirst(state) !== undefined);
  yield* delay(FIRST_PAUSE_MS);
}

/** Sends this user's waiting changes one at a time, in order, and keeps them on disk until each is answered. */
export function* runQueue(userId: string): SagaGenerator<void> {
  const sync = yield* keepQueueStored(userId);
  while (true) {
    const first = yield* read(selectFirst);
    if (first) yield* send(userId, first.id, sync);
    else yield* race([take(changeQueued), waitForOtherTabsChange()]);
  }
}

export function queueChange(
  request: QueuedRequest,
  subject?: string,
  domainId?: string,
): ReturnType<typeof changeQueued> {
  return changeQueued({ ...request, subject, domainId, id: nanoid(), createdAt: new Date().toISOString() });
}

/** Queues a change and waits for the server while there is hope of an answer. A refusal is the caller's to show. */
export function* queueAndWait(request: QueuedRequest, subject: string, domainId: string): SagaGenerator<QueueResult> {
  const { id } = (yield* put(queueChange(request, subject, domainId))).payload;
  const isWaiting = ({ queue }: RootState): boolean => queue.waiting.some((change) => change.id === id);
  const isAcceptance = (action: unknown): boolean => changeAccepted.match(action) && action.payload.id === id;
  const { accepted } = yield* race({
    accepted: take<ReturnType<typeof changeAccepted>>(isAcceptance),
    ended: waitUntil((state) => state.device.isOffline || state.queue.isStalled || !isWaiting(state)),
  });
  if (accepted) return { status: 'sent', answer: accepted.payload.answer };
  if (yield* read((state) => isWaiting(state) || !state.session.user)) return { status: 'queued' };

  const refusal = yield* read(({ queue }) => queue.refusals.find(({ change }) => change.id === id));
  if (!refusal) return { status: 'sent' };
  yield* put(refusalsSeen([id]));
  return { status: 'refused', error: refusal.error };
}
