import { LOCALES } from '@clickweir/contract';
import groupBy from 'lodash/groupBy';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

// The rest are old aliases, and offsets whose sign is the reverse of what people expect.
const PLACE = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;
const YEAR = new Date().getUTCFullYear();
const SEASONS = [Date.UTC(YEAR, 0, 15), Date.UTC(YEAR, 6, 15)];

/** A zone's names in winter and in summer, without those that are only an offset. */
function namesOf(timeZone: string, locale: string, timeZoneName: 'long' | 'short'): string[] {
  try {
    const format = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName });
    return SEASONS.flatMap((instant) => format.formatToParts(instant))
      .filter(({ type, value }) => type === 'timeZoneName' && !/\d/.test(value))
      .map(({ value }) => value);
  } catch {
    // The zone is newer than this Node.
    return [];
  }
}

/** The zones to choose from, grouped under what people call their time: "Eastern Standard Time", "BRT". */
export function zoneNames(): { zones: string[]; names: string[] }[] {
  const places = moment.tz.names().filter((zone) => PLACE.test(zone));
  return Object.values(groupBy(places, (zone) => namesOf(zone, 'en', 'long'))).map((zones) => {
    const [zone = 'UTC'] = zones;
    const names = LOCALES.flatMap((locale) => [...namesOf(zone, locale, 'long'), ...namesOf(zone, locale, 'short')]);
    return { zones, names: [...new Set(names)] };
  });
}
