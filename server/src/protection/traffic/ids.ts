import { v7 } from 'uuid';

export const timeOrderedId = (at: Date): string => v7({ msecs: at.getTime() });

/** The first 48 bits of a version 7 UUID are its time. */
export const timeOfId = (id: string): number => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);

/** Begins the id of a view that is no page, and only leads from a fingerprint to a session. */
export const FORWARDING_PREFIX = '00000000-0000-0000-';
