import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

interface Search {
  /** What to ask the server for: the text once typing has paused, unless it is blank. */
  q: string | undefined;
  /** For a SearchField. */
  field: { value: string; onChangeText: (text: string) => void };
}

export function useSearch(initial?: string): Search {
  const [value, onChangeText] = useState(initial ?? '');
  const [q, setQ] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim() || undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { q, field: { value, onChangeText } };
}
