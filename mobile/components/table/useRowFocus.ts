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

interface RowFocus {
  name: FocusStop;
  checkbox: FocusStop;
  onKeyDown: (event: KeyboardEvent) => void;
}

export type FocusOf = (index: number, isTabStop: boolean) => RowFocus;

function trackFocus(onFocused: (index: number) => void): FocusOf {
  const [names, checkboxes] = [new Map<number, View>(), new Map<number, View>()];
  let focusedColumn = names;

  function stopAt(index: number, isTabStop: boolean, column: Map<number, View>): FocusStop {
    return {
      ref: (view) => {
        if (view) column.set(index, view);
        else column.delete(index);
      },
      tabIndex: isTabStop ? 0 : -1,
      onFocus() {
        focusedColumn = column;
        onFocused(index);
      },
    };
  }

  function move(from: number, event: KeyboardEvent): void {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    const to = clamp(from + step, 0, Math.max(...names.keys()));
    (focusedColumn.get(to) ?? names.get(to))?.focus();
  }

  return (index, isTabStop) => ({
    name: stopAt(index, isTabStop, names),
    checkbox: stopAt(index, isTabStop, checkboxes),
    onKeyDown: (event) => move(index, event),
  });
}

/** Lets the Tab key stop in one row only, so that it can get past an endless list. The arrows move between rows. */
export function useRowFocus(rowCount: number): { tabStop: number; focusOf: FocusOf } {
  const [focused, setFocused] = useState(0);
  const [focusOf] = useState(() => trackFocus(setFocused));
  return { tabStop: focused < rowCount ? focused : 0, focusOf };
}
