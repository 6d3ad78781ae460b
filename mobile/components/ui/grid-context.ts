import { createContext } from 'react';

/** Tells the nearest Grid that this cell must be so many points wider. */
export const WidenCell = createContext<(points: number) => void>(() => undefined);

/** The width that content has here, where that is not a screen's usual column. */
export const ContentWidth = createContext<number | undefined>(undefined);
