import { MAX_REFUSED_HOSTNAMES } from '@clickweir/contract';
import { countBy, groupBy, map, max, orderBy, sumBy, union } from 'lodash-es';

/** The hits that one hostname sent with a domain's site key, and that were refused for it. */
export interface RefusedHost {
  hostname: string;
  hits: number;
  /** Hashes of the first few networks that they came from. */
  senders: number[];
  /** In milliseconds since 1970. */
  lastAt: number;
}

const MAX_SENDERS = 10;

/**
 * Adds up the entries of each hostname, and keeps those most likely to be real. Anyone can make up an origin, so each
 * network has one vote, which is split among the hostnames that it sent. A tie goes to the entry that comes first.
 */
export function mostCredible(entries: RefusedHost[]): RefusedHost[] {
  const hosts = map(groupBy(entries, 'hostname'), (same, hostname) => ({
    hostname,
    hits: sumBy(same, 'hits'),
    senders: union(...map(same, 'senders')).slice(0, MAX_SENDERS),
    lastAt: max(map(same, 'lastAt')) ?? 0,
  }));
  const sentBy = countBy(hosts.flatMap(({ senders }) => senders));
  const votes = ({ senders }: RefusedHost): number => sumBy(senders, (sender) => 1 / (sentBy[sender] ?? 1));
  return orderBy(hosts, [votes, 'hits'], ['desc', 'desc']).slice(0, MAX_REFUSED_HOSTNAMES);
}
