import { buffers, channel, eventChannel } from 'redux-saga';
import { call, fork, put, take, type SagaGenerator } from 'typed-redux-saga';
import { onStoredByOtherTab, readStoredGroup, removeStored, removeStoredGroup, writeStored } from '@/services/storage';
import { onChange, read } from '../effects';
import { readsOutdated } from '../reads/slice';
import type { RootState } from '../state';
import { acceptIfSent } from './receipts';
import { queueMerged, type QueueEntry } from './slice';

// A browser's tabs share one storage. So each change has a key of its own, and a tab writes only those that it altered.

/** Stores what this tab did to the queue, and takes in what an earlier run or another tab did. */
export type SyncQueue = () => SagaGenerator<void>;

/** The JSON of each entry by its id, as this tab last wrote or read it. */
type Known = Map<string, string>;

const groupOf = (userId: string): string => `queue.${userId}`;
const idOf = ({ change }: QueueEntry): string => change.id;
const isNews = (entry: QueueEntry, known: Known): boolean => known.get(idOf(entry)) !== JSON.stringify(entry);

function missingFrom(entries: QueueEntry[], known: Known): string[] {
  const present = new Set(entries.map(idOf));
  return [...known.keys()].filter((id) => !present.has(id));
}

function selectEntries({ queue }: RootState): QueueEntry[] {
  return [...queue.waiting.map((change) => ({ change })), ...queue.refusals];
}

function* save(group: string, known: Known): SagaGenerator<void> {
  const entries = yield* read(selectEntries);
  for (const entry of entries.filter((each) => isNews(each, known))) {
    // One that could not be written stays unknown, or its absence would be taken for another tab's sending it.
    if (yield* call(writeStored, `${group}.${idOf(entry)}`, entry)) known.set(idOf(entry), JSON.stringify(entry));
  }
  yield* call(() => removeStored(...missingFrom(entries, known).map((id) => `${group}.${id}`)));
}

function* load(userId: string, known: Known): SagaGenerator<void> {
  const stored = yield* call(readStoredGroup<QueueEntry>, groupOf(userId));
  if (!stored) return;
  const news = stored.filter((entry) => isNews(entry, known));
  const goneIds = missingFrom(stored, known);
  if (news.length + goneIds.length === 0) return;

  for (const entry of news) known.set(idOf(entry), JSON.stringify(entry));
  for (const id of goneIds) known.delete(id);
  const gone = yield* read(({ queue }) => queue.waiting.filter(({ id }) => goneIds.includes(id)));
  for (const { id } of gone) yield* acceptIfSent(userId, id);
  yield* put(queueMerged({ news, goneIds }));
  if (gone.length > 0) yield* put(readsOutdated());
}

function* followOtherTabs(group: string, sync: SyncQueue): SagaGenerator<void> {
  const writes = eventChannel<true>((emit) => onStoredByOtherTab(group, () => emit(true)), buffers.sliding(1));
  try {
    while (true) {
      yield* take(writes);
      yield* sync();
    }
  } finally {
    writes.close();
  }
}

/** Restores this user's queue, and keeps it the same in memory and in storage for as long as the caller runs. */
export function* keepQueueStored(userId: string): SagaGenerator<SyncQueue> {
  const group = groupOf(userId);
  const known: Known = new Map();
  // Holds one token, so that runs never overlap.
  const idle = channel<true>(buffers.fixed(1));
  idle.put(true);

  function* sync(): SagaGenerator<void> {
    yield* take(idle);
    yield* save(group, known);
    yield* load(userId, known);
    yield* put(idle, true);
  }

  yield* fork(() => onChange(({ queue }) => queue, sync));
  yield* fork(followOtherTabs, group, sync);
  yield* sync();
  return sync;
}

export function forgetQueue(userId: string): Promise<void> {
  return removeStoredGroup(groupOf(userId));
}
