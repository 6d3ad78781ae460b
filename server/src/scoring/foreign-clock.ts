import { LRUCache } from 'lru-cache';
import moment from 'moment-timezone';
import type { NetworkFacts } from '../network/facts';
import { hidesOrigin } from './address';

// An hour's difference is a neighbouring country, or daylight saving, so any one instant serves for comparing zones.
const FAR_MINUTES = 120;
const COMPARED_AT = Date.UTC(2027, 0, 15);

const answers = new LRUCache<string, boolean>({
  max: 5000,
  memoMethod(key) {
    const offsetOf = (name: string): number => moment.tz.zone(name)?.utcOffset(COMPARED_AT) ?? NaN;
    const own = offsetOf(key.slice(2));
    const local = moment.tz.zonesForCountry(key.slice(0, 2)) as string[] | null;
    return local !== null && local.every((name) => Math.abs(offsetOf(name) - own) >= FAR_MINUTES);
  },
});

/** Whether the device keeps a time that is far from every zone of its address's country. */
export function hasForeignClock(timeZone: string | undefined, network: NetworkFacts): boolean {
  // Servers and anonymising browsers keep UTC. People keep their city's zone, even where the two agree.
  if (timeZone === 'UTC' || timeZone === 'Etc/UTC') return network.country !== null;
  // moment keeps its zones in a plain object, where a made-up name such as "constructor" would find something.
  if (!timeZone || !/^[A-Z]\w+\//.test(timeZone)) return false;
  if (!network.country || hidesOrigin(network) || network.flags.satellite || network.flags.relay) return false;
  return answers.memo(network.country + timeZone);
}
