import { readStored, removeStored, removeStoredGroup, writeStored } from './storage';

// In characters. Android allows 6 MB in all and 2 MB an entry, a browser about 5 MB, and the queue needs room too.
export const CACHE_LIMITS = { total: 1_500_000, entry: 250_000, count: 200 };
const INDEX = 'cache';

export interface CachedAnswer {
  data: unknown;
  asOf: number;
}

/** Storage keys with their sizes, the latest written first. */
type Index = [key: string, size: number][];

const keyOf = (userId: string, readKey: string): string => `${INDEX}.${userId}.${readKey}`;
const readIndex = async (): Promise<Index> => (await readStored<Index>(INDEX)) ?? [];

let lastChange = Promise.resolve();
/** Changes take turns, because each rewrites the index. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

export function readCachedAnswer(userId: string, readKey: string): Promise<CachedAnswer | undefined> {
  return readStored(keyOf(userId, readKey));
}

/** Keeps an answer, and evicts those that were refreshed longest ago. */
export function cacheAnswer(userId: string, readKey: string, answer: CachedAnswer): Promise<void> {
  return inTurn(async () => {
    const key = keyOf(userId, readKey);
    const size = key.length + JSON.stringify(answer).length;
    if (size > CACHE_LIMITS.entry) return;

    const index: Index = [[key, size], ...(await readIndex()).filter(([other]) => other !== key)];
    let used = 0;
    const kept = index.slice(0, CACHE_LIMITS.count).filter(([, each]) => (used += each) <= CACHE_LIMITS.total);
    await removeStored(...index.slice(kept.length).map(([evicted]) => evicted));
    await writeStored(INDEX, kept);
    await writeStored(key, answer);
  });
}

/** Does not go by the index, which can miss an answer when two tabs rewrite it at once. */
export function clearAnswerCache(userId: string, isKept?: (readKey: string) => boolean): Promise<void> {
  return inTurn(async () => {
    await removeStoredGroup(`${INDEX}.${userId}`, isKept);
    const prefix = keyOf(userId, '');
    const left = (await readIndex()).filter(([key]) => !key.startsWith(prefix) || isKept?.(key.slice(prefix.length)));
    await (left.length > 0 ? writeStored(INDEX, left) : removeStored(INDEX));
  });
}
