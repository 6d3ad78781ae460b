import { call, put, type SagaGenerator } from 'typed-redux-saga';
import { cacheAnswer, readCachedAnswer } from '@/services/answer-cache';
import { read } from '../effects';
import { changeAccepted } from '../reads/slice';

// A change leaves storage when it is accepted, but also when it is dropped. A receipt tells the other tabs which.
// It lies in the answer cache, which bounds their number and clears them with the session.

const keyOf = (changeId: string): string => `accepted.${changeId}`;

/** Must come before the change leaves the queue, because that is when the other tabs look for it. */
export function leaveReceipt(userId: string, changeId: string, answer: unknown): Promise<void> {
  return cacheAnswer(userId, keyOf(changeId), { data: answer, asOf: Date.now() });
}

/** If another tab has sent the change, takes its answer as if this one had. */
export function* acceptIfSent(userId: string, changeId: string): SagaGenerator<void> {
  const receipt = yield* call(readCachedAnswer, userId, keyOf(changeId));
  // It is read only now, because accepting a block gives the change that undoes it the block's real id.
  const change = yield* read(({ queue }) => queue.waiting.find(({ id }) => id === changeId));
  if (receipt && change) yield* put(changeAccepted({ ...change, answer: receipt.data }));
}
