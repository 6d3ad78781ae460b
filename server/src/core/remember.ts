import { LRUCache } from 'lru-cache';

/** Keeps a function's latest answers, up to so many. */
export function remember<Key extends string | number, Value>(
  most: number,
  answer: (key: Key) => Value,
): (key: Key) => Value {
  // An answer is wrapped because it may be null, which the cache does not take.
  const answers = new LRUCache<Key, { value: Value }>({ max: most, memoMethod: (key) => ({ value: answer(key) }) });
  return (key) => (answers.get(key) ?? answers.memo(key)).value;
}
