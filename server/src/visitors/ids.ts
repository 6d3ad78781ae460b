import { randomUUID } from 'node:crypto';
import { remember } from '../remember';

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const beginningAt = remember(100, (milliseconds: number) => {
  const time = milliseconds.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7`;
});

/** A version 7 UUID: its first 48 bits are the time. */
export function timeOrderedId(at: Date): string {
  return beginningAt(at.getTime()) + randomUUID().slice(15);
}

export function timeOfId(id: string): number {
  return parseInt(id.slice(0, 8) + id.slice(9, 13), 16);
}
