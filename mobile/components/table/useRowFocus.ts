import clamp from 'lodash/clamp';
import { useState, type RefCallback } from 'react';
import type { View } from 'react-native';

const STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

/** The props of a row's control that the arrow keys can reach. */
export interface FocusStop {
  ref: RefCallback<View>;
  tabIndex: 0 | -1;
  onFocus: () => void;
}

export interface RowFocus {
  name: FocusStop;
  checkbox: FocusStop;
  onKeyDown: (event: KeyboardEvent) => void;
}

/** Lets the Tab key stop in one row only, so that it can get past an endless list. The arrows move between rows. */
export function useRowFocus(rowCount: number): (index: number) => RowFocus {
  const [names] = useState(() => new Map<number, View>());
  const [checkboxes] = useState(() => new Map<number, View>());
  const [current, setCurrent] = useState({ index: 0, column: names });

  function stopAt(index: number, column: Map<number, View>): FocusStop {
    return {
      ref: (view) => {
        if (view) column.set(index, view);
        else column.delete(index);
      },
      tabIndex: index === (current.index < rowCount ? current.index : 0) ? 0 : -1,
      onFocus: () => setCurrent({ index, column }),
    };
  }

  function move(from: number, event: KeyboardEvent): void {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    const to = clamp(from + step, 0, Math.max(...names.keys()));
    (current.column.get(to) ?? names.get(to))?.focus();
  }

  return (index) => ({
    name: stopAt(index, names),
    checkbox: stopAt(index, checkboxes),
    onKeyDown: (event) => move(index, event),
  });
}
