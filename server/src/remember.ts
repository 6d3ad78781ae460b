import { memoize } from 'lodash-es';
import { LRUCache } from 'lru-cache';

/** Keeps a function's latest answers, up to so many. */
export function remember<Key, Value>(most: number, answer: (key: Key) => Value): (key: Key) => Value {
  return Object.assign(memoize(answer), { cache: new LRUCache({ max: most }) });
}
