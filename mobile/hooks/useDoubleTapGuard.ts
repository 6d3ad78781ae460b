import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** For a control that another replaces when it is tapped: a second tap must not land on the new one. */
export function useDoubleTapGuard(): { isGuarding: boolean; guard: () => void } {
  const [isGuarding, setGuarding] = useState(false);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  return { isGuarding, guard: () => setGuarding(true) };
}
