import { createContext } from 'react';
import type { GestureRow } from './GestureRow';

export interface Gestures {
  GestureRow: typeof GestureRow;
}

/** In a browser: the parts that need the gesture libraries, once those have been fetched. */
export const GesturesContext = createContext<Gestures | null>(null);
