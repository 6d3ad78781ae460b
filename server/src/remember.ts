/** Keeps a function's answers, and starts afresh after so many. On a hit's path an LRU cache costs several times as much. */
export function remember<Key, Value>(most: number, answer: (key: Key) => Value): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return (key) => {
    let value = answers.get(key);
    if (value === undefined) {
      if (answers.size >= most) answers.clear();
      answers.set(key, (value = answer(key)));
    }
    return value;
  };
}
