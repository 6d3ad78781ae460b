import { HOUR_SECONDS, type ClickRecord } from '../history/click-history';

/** Someone who clicks every day may stay away this long. */
const DAILY_PAUSE = 36 * HOUR_SECONDS;
const FUMBLE = { seconds: 20, taps: 3 };

/** The other clicks that lie within so many hours of this one. */
export function within(records: ClickRecord[], own: ClickRecord, hours: number): ClickRecord[] {
  return records.filter(({ at }) => Math.abs(own.at - at) < hours * HOUR_SECONDS);
}

/** These clicks stopped far longer ago than they ever paused, so a look-alike who comes now is likely a stranger. */
export function haveStopped(records: ClickRecord[], own: ClickRecord): boolean {
  const silence = own.at - (records.at(-1) ?? own).at;
  return silence > DAILY_PAUSE && records.every(({ at }, index) => silence > 2 * (at - (records[index - 1]?.at ?? at)));
}

/** Two or three taps within seconds are one attempt to open the page, and only the last of them counts. */
export function withoutFumbles(records: ClickRecord[], own: ClickRecord): ClickRecord[] {
  const bursts: ClickRecord[][] = [];
  for (const record of [...records, own].sort((a, b) => a.at - b.at)) {
    const last = bursts.at(-1)?.at(-1);
    if (last && last.device === record.device && record.at - last.at <= FUMBLE.seconds) bursts.at(-1)?.push(record);
    else bursts.push([record]);
  }
  const counted = bursts.flatMap((taps) =>
    taps.length > FUMBLE.taps ? taps : taps.includes(own) ? [] : taps.slice(-1),
  );
  return counted.filter((record) => record !== own);
}
