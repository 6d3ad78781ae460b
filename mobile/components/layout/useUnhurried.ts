import { useDeferredValue, useState } from 'react';

/** Like `useDeferredValue`, but a new value is held back only where `canWait` says so. */
export function useUnhurried<Value>(value: Value, canWait: (before: Value, after: Value) => boolean): Value {
  const deferred = useDeferredValue(value);
  const [last, setLast] = useState({ value, waits: false });
  if (last.value !== value) setLast({ value, waits: canWait(last.value, value) });
  return last.waits ? deferred : value;
}
