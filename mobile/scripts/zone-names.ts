import { LOCALES } from '@clickweir/contract';
import groupBy from 'lodash/groupBy';
import moment from 'moment-timezone';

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

/** Of the zone's city. An alias, which no country lists, would otherwise borrow that of the zone it stands for. */
function populationOf(name: string): number {
  const zone = moment.tz.zone(name);
  return zone?.countries().length ? zone.population : 0;
}

/** The zones to choose from, grouped under what people call their time: "Eastern Standard Time", "BRT". */
export function zoneNames(): { zones: { zone: string; population: number }[]; names: string[] }[] {
  const places = moment.tz.names().filter((zone) => PLACE.test(zone));
  return Object.values(groupBy(places, (zone) => namesOf(zone, 'en', 'long'))).map((zones) => {
    const [zone = 'UTC'] = zones;
    const names = LOCALES.flatMap((locale) => [...namesOf(zone, locale, 'long'), ...namesOf(zone, locale, 'short')]);
    return { zones: zones.map((each) => ({ zone: each, population: populationOf(each) })), names: [...new Set(names)] };
  });
}
