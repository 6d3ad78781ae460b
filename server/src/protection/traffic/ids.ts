import { v7 } from 'uuid';

export const timeOrderedId = (at: Date): string => v7({ msecs: at.getTime() });

/** The first 48 bits of a version 7 UUID are its time. */
export const timeOfId = (id: string): number => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);
