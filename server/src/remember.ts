/** A cache that starts afresh when it is full. On a hit's path an LRU cache costs several times as much. */
export class ForgetfulMap<Key, Value> extends Map<Key, Value> {
  constructor(private readonly most: number) {
    super();
  }

  override set(key: Key, value: Value): this {
    if (this.size >= this.most) this.clear();
    return super.set(key, value);
  }
}

/** Keeps up to so many of a function's answers. */
export function remember<Key, Value>(most: number, answer: (key: Key) => Value): (key: Key) => Value {
  const answers = new ForgetfulMap<Key, Value>(most);
  return (key) => {
    let value = answers.get(key);
    if (value === undefined) answers.set(key, (value = answer(key)));
    return value;
  };
}
