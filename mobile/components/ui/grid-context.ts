import { createContext } from 'react';

/** Tells the nearest Grid that this cell must be so many points wider. */
export const WidenCell = createContext<(points: number) => void>(() => undefined);
