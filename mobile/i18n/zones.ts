import { placeOfZone, wallClock } from '@clickweir/contract/light';

function minutesAhead(zone: string, instant: Date): number {
  return Math.round((wallClock(instant, zone).getTime() - instant.getTime()) / 60_000);
}

/** "GMT-3", "GMT+5:30" or "UTC". */
export function offsetName(zone: string, instant = new Date()): string {
  const ahead = minutesAhead(zone, instant);
  if (ahead === 0) return 'UTC';
  const [hours, minutes] = [Math.floor(Math.abs(ahead) / 60), Math.abs(ahead) % 60];
  return `GMT${ahead > 0 ? '+' : '-'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** "New York (GMT-5)" */
export function zoneName(zone: string): string {
  const [place, offset] = [placeOfZone(zone), offsetName(zone)];
  return place === offset ? place : `${place} (${offset})`;
}

/** Whether the device's clock shows this zone's time. */
export function isDeviceTime(zone: string): boolean {
  // Comparing names first spares most users the loading of every zone's rules.
  if (zone === Intl.DateTimeFormat().resolvedOptions().timeZone) return true;
  const now = new Date();
  return minutesAhead(zone, now) === -now.getTimezoneOffset();
}
