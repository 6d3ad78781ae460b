import { LRUCache } from 'lru-cache';

/** Keeps a function's latest answers, up to so many. */
export function remember<Key extends string | number, Value>(
  most: number,
  answer: (key: Key) => Value,
): (key: Key) => Value {
  // An answer is wrapped because it may be null, which the cache does not take.
  const answers = new LRUCache<Key, { value: Value }>({ max: most });
  return (key) => {
    const known = answers.get(key);
    if (known) return known.value;
    const value = answer(key);
    answers.set(key, { value });
    return value;
  };
}
