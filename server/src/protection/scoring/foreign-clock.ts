import moment from 'moment-timezone';
import { remember } from '../../core/remember';
import type { NetworkFacts } from '../network/facts';
import { hidesOrigin } from './address';

// An hour's difference is a neighbouring country, or daylight saving, so any one instant serves for comparing zones.
const FAR_MINUTES = 120;
const COMPARED_AT = Date.UTC(2027, 0, 15);

const offsetOf = remember(1000, (zone: string) => moment.tz.zone(zone)?.utcOffset(COMPARED_AT) ?? NaN);
const offsetsIn = remember(1000, (country: string) => {
  const zones = moment.tz.zonesForCountry(country) as string[] | null;
  return zones && [...new Set(zones.map(offsetOf))];
});

/** Whether the device keeps a time that is far from every zone of its address's country. */
export function hasForeignClock(timeZone: string | undefined, network: NetworkFacts): boolean {
  // Servers and anonymising browsers keep UTC. People keep their city's zone, even where the two agree.
  if (timeZone === 'UTC' || timeZone === 'Etc/UTC') return network.country !== null;
  // moment keeps its zones in a plain object, where a made-up name such as "constructor" would find something.
  if (!timeZone || !/^[A-Z]\w+\//.test(timeZone)) return false;
  if (!network.country || hidesOrigin(network) || network.flags.satellite || network.flags.relay) return false;
  const own = offsetOf(timeZone);
  return offsetsIn(network.country)?.every((local) => Math.abs(local - own) >= FAR_MINUTES) ?? false;
}
