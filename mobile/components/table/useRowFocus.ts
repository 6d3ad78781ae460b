import clamp from 'lodash/clamp';
import { useState } from 'react';
import type { View } from 'react-native';
import type { RowFocus } from './TableRow';

const STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

/** Makes the rows one stop of the Tab key, so that it can get past an endless list, and lets the arrows move within. */
export function useRowFocus(rowCount: number): (index: number) => RowFocus {
  const [mounted] = useState(() => new Map<number, View>());
  const [current, setCurrent] = useState(0);

  function move(from: number, event: KeyboardEvent): void {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    mounted.get(clamp(from + step, 0, Math.max(...mounted.keys())))?.focus();
  }

  return (index) => ({
    attach: (view) => {
      if (view) mounted.set(index, view);
      else mounted.delete(index);
    },
    tabIndex: index === (current < rowCount ? current : 0) ? 0 : -1,
    onFocus: () => setCurrent(index),
    onKeyDown: (event) => move(index, event),
  });
}
